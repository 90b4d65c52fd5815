import {execFileSync, spawn} from 'node:child_process';
import {randomBytes, randomInt} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {createApiClient} from '@saaf/api-client';
import getPort, {portNumbers} from 'get-port';
import {redisUrl} from '../../scripts/prerequisites.mjs';
import {buildPaths} from './buildPaths';
import {serveBuild} from './serveBuild';

const host = '127.0.0.1';
const readinessPollMs = 100;

/**
 * @typedef {object} Account
 * @property {string} destination The address that signs in.
 * @property {string} token
 * @property {import('@saaf/api-client').Schemas['User']} user
 * @property {object} api The API client, signed in as this account.
 */

/** Avoids the ephemeral range, where an outgoing connection can take the port first. */
function findFreePort() {
  return getPort({port: portNumbers(randomInt(15_000, 30_000), 32_000)});
}

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** A dev server with its own database, ports, Redis namespace and web clients. */
export class Server {
  name = `saaf_e2e_${randomBytes(6).toString('hex')}`;
  databaseUrl = getDatabaseUrl(this.name);
  #output = '';

  /** Starts on an empty database, or with `isSeeded` on the fictional city. */
  async start({isSeeded = false} = {}) {
    const [apiPort, inboxPort] = [await findFreePort(), await findFreePort()];
    this.apiUrl = `http://${host}:${apiPort}`;
    this.inboxUrl = `http://${host}:${inboxPort}`;
    this.api = createApiClient({baseUrl: this.apiUrl});
    this.preview = await serveBuild(buildPaths.preview);
    this.dashboard = await serveBuild(buildPaths.dashboard, {
      base: '/dashboard/',
      apiUrl: this.apiUrl,
    });
    this.mediaDirectory = await mkdtemp(join(tmpdir(), 'saaf-media-'));
    this.process = spawn(buildPaths.server, {
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        REDIS_URL: redisUrl,
        REDIS_NAMESPACE: this.name,
        HTTP_ADDRESS: `${host}:${apiPort}`,
        INBOX_ADDRESS: `${host}:${inboxPort}`,
        PUBLIC_URL: this.apiUrl,
        MEDIA_DIRECTORY: this.mediaDirectory,
        ALLOWED_ORIGINS: `${this.preview.url},${this.dashboard.url}`,
        SEED: String(isSeeded),
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.process.stderr.on('data', chunk => (this.#output += chunk));
    await this.#waitUntilReady();
    return this;
  }

  async #waitUntilReady() {
    while (!(await fetch(`${this.apiUrl}/health`).catch(() => null))?.ok) {
      if (this.process.exitCode !== null) {
        throw new Error(`The server exited during startup:\n${this.#output}`);
      }
      await delay(readinessPollMs);
    }
  }

  async stop() {
    await Promise.all([this.preview.close(), this.dashboard.close()]);
    if (this.process.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
    const maintenanceUrl = getDatabaseUrl('postgres');
    execFileSync('dropdb', [
      '-f',
      '--maintenance-db',
      maintenanceUrl,
      this.name,
    ]);
    await rm(this.mediaDirectory, {recursive: true});
  }

  /** Returns the SMS and e-mail sent to `to`, newest first. */
  async listMessages(to) {
    const messages = await (await fetch(`${this.inboxUrl}/messages`)).json();
    return messages.filter(message => message.to === to);
  }

  /** Returns the newest sign-in code sent to the normalized `destination`. */
  async readCode(destination) {
    const [message] = await this.listMessages(destination);
    return message.body.match(/\d{6}/)[0];
  }

  /** @returns {Promise<Account>} */
  async signIn(destination) {
    const challenge = await this.api.requestOtp({body: {destination}});
    const code = await this.readCode(challenge.destination);
    const {token, user} = await this.api.verifyOtp({body: {destination, code}});
    const api = createApiClient({baseUrl: this.apiUrl, getToken: () => token});
    return {destination, token, user, api};
  }

  /** Sets the server's clock ahead of real time. Each test starts at 0. */
  setClockOffset(offsetSeconds) {
    return this.#putSetting('/clock', {offsetSeconds});
  }

  /** Makes the SMS gateway refuse messages. Each test starts with it working. */
  setSmsFailing(isFailing) {
    return this.#putSetting('/sms', {isFailing});
  }

  async #putSetting(path, body) {
    const response = await fetch(`${this.inboxUrl}${path}`, {
      method: 'PUT',
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`PUT ${path} returned ${response.status}`);
    }
  }
}
