// Starts the development processes on loopback. Arguments select a subset by
// name; PORT_OFFSET is added to every port.
import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import concurrently from 'concurrently';
import {exitWithError, requireGo} from '../scripts/prerequisites.mjs';

const host = '127.0.0.1';
const portOffset = Number(process.env.PORT_OFFSET ?? 0);
const ports = {
  server: 8080 + portOffset,
  inbox: 8025 + portOffset,
  dashboard: 5173 + portOffset,
  preview: 5174 + portOffset,
  metro: 8081 + portOffset,
};
const serverBinary = resolve('build/saaf-dev');
const readinessPollMs = 300;

const getUrl = name => `http://localhost:${ports[name]}`;

function createViteCommand(name) {
  return {
    name,
    command: `vite --config dev/${name}/vite.config.mjs --host ${host} --port ${ports[name]} --strictPort --logLevel warn`,
    env: {VITE_API_URL: getUrl('server'), VITE_INBOX_URL: getUrl('inbox')},
  };
}

const commands = [
  {
    name: 'server',
    command: JSON.stringify(serverBinary),
    env: {
      HTTP_ADDRESS: `${host}:${ports.server}`,
      INBOX_ADDRESS: `${host}:${ports.inbox}`,
      PUBLIC_URL: process.env.PUBLIC_URL ?? getUrl('server'),
      MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY ?? resolve('.data/media'),
      ALLOWED_ORIGINS: [ports.dashboard, ports.preview]
        .flatMap(port => [`http://localhost:${port}`, `http://${host}:${port}`])
        .join(','),
    },
  },
  createViteCommand('dashboard'),
  createViteCommand('preview'),
  {
    name: 'metro',
    command: `react-native start --host ${host} --port ${ports.metro} --no-interactive`,
    cwd: resolve('app'),
  },
];

function selectCommands(names) {
  const knownNames = commands.map(command => command.name);
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName) {
    exitWithError(`Unknown process "${unknownName}"; expected ${knownNames}.`);
  }
  return commands.filter(
    ({name}) => names.length === 0 || names.includes(name),
  );
}

function buildServer() {
  requireGo();
  console.log('Building the server…');
  execFileSync('go', ['-C', 'dev/server', 'build', '-o', serverBinary, '.'], {
    stdio: 'inherit',
  });
}

async function printAddressesWhenReady() {
  while (!(await fetch(`${getUrl('server')}/health`).catch(() => null))?.ok) {
    await delay(readinessPollMs, undefined, {ref: false});
  }
  console.log(`
Saaf is running. Ctrl-C stops it.

  Phone preview  ${getUrl('preview')}
  Dashboard      ${getUrl('dashboard')}/dashboard/
  Inbox          ${getUrl('inbox')} (sign-in codes arrive here)
  API            ${getUrl('server')}
  Metro          ${getUrl('metro')}

  Test logins    citizen@, worker@, supervisor@ and admin@example.test
`);
}

const selectedCommands = selectCommands(process.argv.slice(2));
if (selectedCommands.some(({name}) => name === 'server')) {
  buildServer();
  printAddressesWhenReady();
}
concurrently(selectedCommands, {
  prefix: 'name',
  killOthersOn: ['failure', 'success'],
}).result.catch(() => {
  process.exitCode = 1;
});
