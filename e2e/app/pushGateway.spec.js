// The production PushGateway, in Node.js, against the real server.
import {EventEmitter} from 'node:events';
import WebSocket from 'ws';
import {createPushGateway} from '../../app/src/services/device/push';
import {expect, test as base} from '../support/fixtures';

/** The parts of a phone that the gateway uses. Its storage outlives a launch. */
class PushClient {
  receivedReportIds = [];
  sockets = [];
  #storedValues = new Map();
  #events;

  constructor(apiUrl, account) {
    this.apiUrl = apiUrl;
    this.session = {userId: account.user.id, token: account.token};
  }

  async launch(currentState = 'active') {
    this.#events = new EventEmitter();
    this.appState = {
      currentState,
      addEventListener: (type, listener) => this.#events.on(type, listener),
    };
    this.gateway = createPushGateway({
      apiUrl: this.apiUrl,
      appState: this.appState,
      storage: {
        getItem: async key => this.#storedValues.get(key) ?? null,
        setItem: async (key, value) => this.#storedValues.set(key, value),
        removeItem: async key => this.#storedValues.delete(key),
      },
      network: {
        onChange() {},
        createWebSocket: url => {
          this.sockets.push(new WebSocket(url));
          return this.sockets.at(-1);
        },
      },
    });
    this.gateway.onMessage(({params}) => {
      this.receivedReportIds.push(params.reportId);
    });
    await this.gateway.register(this.session);
  }

  setAppState(state) {
    this.appState.currentState = state;
    this.#events.emit('change', state);
  }
}

const test = base.extend({
  async client({server, city}, provide) {
    const client = new PushClient(server.apiUrl, city.citizen);
    await provide(client);
    await client.gateway.unregister();
  },

  /** Assigns a new report, waits until it is in the feed, and returns its id. */
  async notifyCitizen({city}, provide) {
    await provide(async () => {
      const report = await city.addReport();
      await city.assignReport(report);
      await expect
        .poll(async () => {
          const {items} = await city.citizen.api.getNotificationFeed();
          return items.map(({params}) => params.reportId);
        })
        .toContain(report.id);
      return report.id;
    });
  },
});

test('a status change arrives in the foreground', async ({
  client,
  notifyCitizen,
}) => {
  await client.launch();

  const expected = [await notifyCitizen()];

  await expect.poll(() => client.receivedReportIds).toEqual(expected);
});

test('a dropped connection reconnects and catches up', async ({
  client,
  notifyCitizen,
}) => {
  await client.launch();
  const expected = [await notifyCitizen()];
  await expect.poll(() => client.receivedReportIds).toEqual(expected);

  client.sockets.at(-1).terminate();
  expected.push(await notifyCitizen());

  await expect.poll(() => client.receivedReportIds).toEqual(expected);
});

test('a background launch opens no WebSocket', async ({client}) => {
  await client.launch('background');

  expect(client.sockets).toEqual([]);
});

test('returning to the foreground catches up', async ({
  client,
  notifyCitizen,
}) => {
  await client.launch('background');
  const expected = [await notifyCitizen()];

  client.setAppState('active');

  await expect.poll(() => client.receivedReportIds).toEqual(expected);
});

test('overlapping background fetches deliver each message once, in order', async ({
  client,
  notifyCitizen,
}) => {
  await client.launch('background');
  const expected = [await notifyCitizen(), await notifyCitizen()];

  await Promise.all([
    client.gateway.fetchMessages(),
    client.gateway.fetchMessages(),
  ]);

  expect(client.receivedReportIds).toEqual(expected);
});

test('a new launch resumes from the persisted position', async ({
  client,
  notifyCitizen,
}) => {
  await client.launch('background');
  const expected = [await notifyCitizen()];
  await client.gateway.fetchMessages();
  expected.push(await notifyCitizen());

  await client.launch('background');

  expect(client.receivedReportIds).toEqual(expected);
});

test('a sign-in skips earlier notifications', async ({
  client,
  notifyCitizen,
}) => {
  await notifyCitizen();

  await client.launch('background');

  expect(client.receivedReportIds).toEqual([]);
});

test('nothing is delivered after sign-out', async ({client, notifyCitizen}) => {
  await client.launch();
  await client.gateway.unregister();
  await notifyCitizen();

  await client.gateway.fetchMessages();

  expect(client.receivedReportIds).toEqual([]);
});
