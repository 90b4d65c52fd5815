import {once} from 'node:events';
import {connect} from 'node:net';
import which from 'which';

/** The Redis server that the tests use. */
export const redisUrl = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

/** Prints `message` as the only output and ends the process. */
export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Ends the process unless `command`, which `productName` provides, is on PATH. */
export function requireCommand(command, productName) {
  if (!which.sync(command, {nothrow: true})) {
    exitWithError(`${command} is not on PATH. Install ${productName}.`);
  }
}

/** Ends the process unless `go` is on PATH. */
export function requireGo() {
  requireCommand('go', 'Go 1.26 or later');
}

/** Returns CHROMIUM_PATH or the browser on PATH; ends the process without one. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  return (
    executablePath ??
    exitWithError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  );
}

/** Ends the process unless `redisUrl` accepts a connection. */
export async function requireRedis() {
  const {hostname, port} = new URL(redisUrl);
  const socket = connect(Number(port || 6379), hostname);
  try {
    await once(socket, 'connect');
    socket.end();
  } catch {
    exitWithError(
      `Redis is not running on ${hostname}:${port}. Start it or set REDIS_URL.`,
    );
  }
}
