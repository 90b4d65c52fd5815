import {clickButton} from '../support/dashboardFixtures';
import {expect, saveScreenshot, test} from '../support/fixtures';

const variants = [
  {name: '1440', width: 1440},
  {name: '1440-hi', width: 1440, language: 'hi'},
  {name: '1024-contrast', width: 1024, theme: 'highContrast'},
  {name: '768-hi', width: 768, language: 'hi'},
];

async function openFirstRow({page, dialog}) {
  await page.locator('tbody button').first().click();
  await expect(dialog).toBeVisible();
}

async function openAddForm({page, dialog}) {
  await page.locator('main header button').last().click();
  await expect(dialog).toBeVisible();
}

/** The states that every variant captures. Their steps work in any language. */
const states = {
  complaints: {path: '/complaints?queue=all'},
  'complaints-drawer': {
    path: '/complaints?queue=overdue',
    prepare: openFirstRow,
  },
  'complaints-review': {
    path: '/complaints?queue=review',
    prepare: openFirstRow,
  },
  'complaints-selection': {
    path: '/complaints?queue=blocked',
    prepare: ({page}) => page.getByRole('checkbox').first().check(),
  },
  'complaints-empty': {path: '/complaints?search=Nowhere'},
  alerts: {path: '/alerts'},
  zones: {path: '/zones'},
  'zones-form': {path: '/zones', prepare: openAddForm},
  areas: {path: '/zones?tab=areas'},
  facilities: {path: '/facilities'},
  'facilities-form': {path: '/facilities', prepare: openAddForm},
  users: {path: '/users'},
  'users-form': {path: '/users', prepare: openAddForm},
  comments: {path: '/comments?filter=all'},
  'audit-log': {path: '/audit-log'},
  setup: {path: '/setup'},
};

async function capture(dashboard, name) {
  await dashboard.waitUntilLoaded();
  await saveScreenshot(dashboard.page, `dashboard/${name}`);
}

for (const {name, width, language, theme} of variants) {
  test(`dashboard pages at ${name}`, async ({server, openDashboard}) => {
    test.slow();
    const dashboard = await openDashboard('/', {language, theme});
    await dashboard.page.setViewportSize({width, height: 880});
    await capture(dashboard, `sign-in-${name}`);
    const {token} = await server.signIn('admin@example.test');

    for (const [stateName, {path, prepare}] of Object.entries(states)) {
      await dashboard.open(path, {token});
      await prepare?.(dashboard);
      await capture(dashboard, `${stateName}-${name}`);
    }
  });
}

test('dashboard dialogs and failures', async ({server, openDashboard}) => {
  const {token} = await server.signIn('supervisor@example.test');
  const dashboard = await openDashboard('/complaints', {token});
  const {page} = dashboard;

  await clickButton(page, /^Notifications/);
  await capture(dashboard, 'notifications');
  await page.keyboard.press('Escape');

  await page.getByRole('button', {name: 'Reject'}).first().click();
  await capture(dashboard, 'complaints-reject');
  await clickButton(dashboard.dialog, 'Cancel');

  await openFirstRow(dashboard);
  await dashboard.dialog.getByRole('heading', {name: 'Timeline'}).waitFor();
  await dashboard.waitUntilLoaded();
  await dashboard.dialog.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await capture(dashboard, 'complaints-timeline');
  await clickButton(dashboard.dialog, 'Correct pin');
  await capture(dashboard, 'complaints-pin');

  await dashboard.open('/facilities');
  await clickButton(page, 'QR sheets');
  await capture(dashboard, 'facilities-qr');

  await dashboard.open('/complaints');
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(/\/reports\?/, route => failure.then(() => route.abort()));
  await clickButton(page, /^All \d/);
  await saveScreenshot(page, 'dashboard/complaints-loading');
  failRequests();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture(dashboard, 'complaints-error');
});
