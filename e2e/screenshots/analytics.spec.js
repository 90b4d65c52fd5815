import {startDownload} from '../support/downloads';
import {saveScreenshot, test} from '../support/fixtures';

const variants = {
  en: {width: 1440, language: 'en'},
  'hi-1024-contrast': {width: 1024, language: 'hi', theme: 'highContrast'},
  'en-768': {width: 768, language: 'en'},
};
const emptyPeriod = 'from=2020-01-01&to=2020-01-31';

/** Waits until two successive pictures are equal, since a map draws in a worker. */
async function waitUntilDrawn(page) {
  await page.waitForLoadState('networkidle');
  let [previous, current] = [Buffer.alloc(0), await page.screenshot()];
  while (!current.equals(previous)) {
    [previous, current] = [current, await page.screenshot()];
  }
}

for (const [variant, {width, ...storedValues}] of Object.entries(variants)) {
  test(`analytics pages, ${variant}`, async ({server, openDashboard}) => {
    const {token} = await server.signIn('supervisor@example.test');
    const dashboard = await openDashboard('/workers', {token, ...storedValues});
    const {page} = dashboard;
    async function capture(name, path, height = 880) {
      await page.setViewportSize({width, height});
      if (path) {
        await dashboard.open(path);
      }
      await dashboard.waitUntilLoaded();
      await waitUntilDrawn(page);
      await saveScreenshot(page, `dashboard/${variant}/${name}`);
    }

    await capture('workers');
    await page.getByRole('cell').getByRole('button').first().click();
    await capture('worker-shifts');
    await capture('heatmap', '/heatmap');
    await capture('metrics', '/metrics');
    await capture('metrics-whole-page', undefined, width > 1100 ? 3200 : 5000);
    await capture('metrics-empty', `/metrics?${emptyPeriod}`);
    await capture('reports', '/reports');
    const download = await startDownload(page, /PDF/);
    await download.saveAs(`screenshots/dashboard/${variant}/report.pdf`);
  });
}
