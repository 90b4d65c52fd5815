import {readFileSync} from 'node:fs';
import {expect, saveScreenshot, test} from '../support/fixtures';

const variants = {
  en: {language: 'en', width: 1440},
  'hi-768-contrast': {language: 'hi', theme: 'highContrast', width: 768},
};

for (const [variant, {language, theme, width}] of Object.entries(variants)) {
  const readTexts = namespace =>
    JSON.parse(
      readFileSync(
        `dashboard/src/languages/${language}/${namespace}.json`,
        'utf8',
      ),
    );

  async function openAsAdmin({server, openDashboard}, path) {
    const {token} = await server.signIn('admin@example.test');
    const dashboard = await openDashboard(path, {token, language, theme});
    const {page} = dashboard;
    await page.setViewportSize({width, height: 880});
    // A map fits its bounds when it loads, not when the window changes size.
    await page.reload();
    return {
      dashboard,
      /** Clicks the first button whose name contains the fixed part of `text`. */
      click: (text, scope = page) =>
        scope
          .getByRole('button', {name: text.replace(/{{.*?}}/, '').trim()})
          .first()
          .click(),
      async capture(name) {
        await dashboard.waitUntilLoaded();
        await page.waitForLoadState('networkidle');
        await saveScreenshot(page, `dashboard/${name}.${variant}`);
      },
    };
  }

  test(`schedules, ${variant}`, async ({server, openDashboard}) => {
    const {dashboard, click, capture} = await openAsAdmin(
      {server, openDashboard},
      '/schedules',
    );
    const texts = readTexts('schedules');
    await capture('schedules');

    await click(texts.calendar.title);
    await capture('schedules-calendar');
    await dashboard.page.keyboard.press('Escape');

    await click(texts.add);
    await dashboard.dialog
      .getByLabel(texts.recurrence)
      .selectOption('nth_weekday');
    await click(readTexts('common').save, dashboard.dialog);
    await capture('schedules-form-errors');
    await dashboard.dialog.getByRole('combobox').first().click();
    await capture('schedules-area-picker');

    await dashboard.open('/schedules?tab=changes');
    await capture('schedules-changes');
    await click(readTexts('scheduleChanges').add);
    await capture('schedules-change-form');
  });

  test(`help centers, ${variant}`, async ({server, openDashboard}) => {
    const {dashboard, click, capture} = await openAsAdmin(
      {server, openDashboard},
      '/help-centers',
    );
    const texts = readTexts('helpCenters');
    await capture('help-centers');

    await click(texts.test.label);
    await capture('help-centers-test-sms');
    await dashboard.page.keyboard.press('Escape');

    await click(texts.add);
    await capture('help-centers-form');
  });

  test(`sources, ${variant}`, async ({server, openDashboard}) => {
    const {click, capture} = await openAsAdmin(
      {server, openDashboard},
      '/sources',
    );
    await capture('sources');

    await click(readTexts('sources').add);
    await capture('sources-form');
  });

  test(`API keys, ${variant}`, async ({server, openDashboard}) => {
    const {dashboard, click, capture} = await openAsAdmin(
      {server, openDashboard},
      '/api-keys',
    );
    const texts = readTexts('apiKeys');
    await capture('api-keys');

    await click(texts.issue.action);
    await dashboard.dialog.getByRole('textbox').fill('City call center');
    await click(texts.issue.action, dashboard.dialog);
    await expect(dashboard.dialog).toContainText(texts.issued.warning);
    await capture('api-keys-issued');
  });

  test(`public facility page, ${variant}`, async ({server, openPage}) => {
    const {api} = await server.signIn('admin@example.test');
    const {items} = await api.listFacilityRecords({
      query: {status: 'needs_attention'},
    });
    const page = await openPage({viewport: {width: 360, height: 780}});

    await page.goto(`${items[0].publicUrl}?lang=${language}`);

    await saveScreenshot(page, `public/facility.${language}`);
  });
}
