import {test as base, expect} from '@playwright/test';
import {findChromium} from '../../scripts/prerequisites.mjs';
import {City} from './city';
import {Dashboard} from './dashboard';
import {Phone} from './phone';
import {Server} from './server';

const serverStartTimeoutMs = 180_000;

async function provideServer(options, provide) {
  const server = await new Server().start(options);
  await provide(server);
  await server.stop();
}

/**
 * Playwright's `test` with these fixtures:
 *
 * - `server`: the worker's server. Its tests run one at a time, so a test may
 *   move its clock. `test.use({hasOwnServer: true})` gives each test a new one.
 * - `city`: a zone, an area and accounts that belong to this test alone.
 * - `openPhone(options)`: launches the app on a new phone; see `Phone.open`.
 * - `openDashboard(path, {token, language, theme})`: opens a new browser.
 *
 * An uncaught error in any page fails the test.
 */
export const test = base.extend({
  isSeeded: [false, {option: true, scope: 'worker'}],
  hasOwnServer: [false, {option: true}],

  launchOptions: [
    {
      executablePath: findChromium(),
      // Software WebGL draws the dashboard's maps on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
    {scope: 'worker'},
  ],

  workerServer: [
    ({isSeeded}, provide) => provideServer({isSeeded}, provide),
    {scope: 'worker', timeout: serverStartTimeoutMs},
  ],

  async server({workerServer, hasOwnServer}, provide) {
    if (hasOwnServer) {
      await provideServer({isSeeded: false}, provide);
      return;
    }
    await provide(workerServer);
    await workerServer.setClockOffset(0);
    await workerServer.setSmsFailing(false);
  },

  city: async ({server}, provide) => provide(await new City(server).create()),

  // Depending on `server` closes the pages before the server stops.
  async openPage({browser, server}, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, `uncaught errors against ${server.name}`).toEqual([]);
  },

  async openPhone({openPage, server, isSeeded}, provide) {
    await provide(async options => {
      const page = await openPage({deviceScaleFactor: isSeeded ? 2 : 1});
      const {preview, apiUrl, inboxUrl} = server;
      const addresses = {previewUrl: preview.url, apiUrl, inboxUrl};
      return new Phone(page, addresses).open(options);
    });
  },

  async openDashboard({openPage, server}, provide) {
    await provide(async (path, storedValues) => {
      const page = await openPage({viewport: {width: 1440, height: 880}});
      const dashboard = new Dashboard(page, server.dashboard.url);
      await dashboard.open(path, storedValues);
      return dashboard;
    });
  },
});

/** Saves `page` as `screenshots/<name>.png` once its fonts and images are in. */
export async function saveScreenshot(page, name) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(
        image => image.complete || image.loading === 'lazy',
      ),
  );
  await page.screenshot({
    path: `screenshots/${name}.png`,
    animations: 'disabled',
  });
}

export {expect};
