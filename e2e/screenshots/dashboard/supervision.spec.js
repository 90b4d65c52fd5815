import {captureEachVariant} from '../../support/captureDashboard';

const openFirstRow = page => page.locator('tbody button').first().click();

captureEachVariant('sign-in', null, async tools => {
  const {page, capture, clickButton, getText} = tools;
  await capture('sign-in');

  await page.getByRole('textbox').fill('supervisor@example.test');
  await clickButton('signIn:sendCode');
  await page.getByLabel(getText('signIn:code')).fill('000000');
  await clickButton('signIn:submit');
  await page.getByRole('alert').waitFor();
  await capture('sign-in-wrong-code');
});

captureEachVariant('complaints', 'supervisor', async tools => {
  const {dashboard, page, capture, clickButton} = tools;
  await dashboard.open('/complaints?queue=all');
  await capture('complaints');

  await clickButton('complaints:action.reject');
  await capture('complaints-reject');

  await dashboard.open('/complaints?queue=blocked');
  await page.getByRole('checkbox').first().check();
  await capture('complaints-selection');

  await dashboard.open('/complaints?search=Nowhere');
  await capture('complaints-no-matches');

  await page.locator('[data-count]').click();
  await capture('notifications');
});

captureEachVariant('complaint drawer', 'supervisor', async tools => {
  const {dashboard, page, capture, clickButton} = tools;
  await dashboard.open('/complaints');
  await openFirstRow(page);
  await capture('complaints-drawer');

  await clickButton('complaints:pin.action');
  await capture('complaints-pin');

  await dashboard.open('/complaints?queue=review');
  await openFirstRow(page);
  await capture('complaints-review', 1400);
});

captureEachVariant('alerts', 'supervisor', async ({dashboard, capture}) => {
  await dashboard.open('/alerts');
  await capture('alerts');

  await dashboard.open('/alerts?tab=acknowledged');
  await capture('alerts-acknowledged');
});
