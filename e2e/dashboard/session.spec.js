import {
  clickButton,
  expect,
  fillFields,
  test,
} from '../support/dashboardFixtures';
import {createEmailAddress} from '../support/city';

async function requestCode({page}, destination) {
  await fillFields(page, {'Phone number or e-mail': destination});
  await clickButton(page, 'Send code');
}

async function submitCode({page}, code) {
  await fillFields(page, {'6-digit code': code});
  await clickButton(page, 'Sign in');
}

test('signing in leads to the link that was opened', async ({
  server,
  openDashboard,
}) => {
  const dashboard = await openDashboard('/users');

  await requestCode(dashboard, 'admin@example.test');
  await expect(dashboard.page.getByLabel('6-digit code')).toBeFocused();
  await submitCode(dashboard, await server.readCode('admin@example.test'));

  await expect(
    dashboard.page.getByRole('heading', {name: 'Users'}),
  ).toBeVisible();
});

test('an invalid destination gets its error beside the field', async ({
  openDashboard,
}) => {
  const dashboard = await openDashboard('/');

  await requestCode(dashboard, 'not an address');

  const field = dashboard.page.getByLabel('Phone number or e-mail');
  await expect(field).toHaveAccessibleDescription(/isn’t valid/);
  await expect(field).toHaveValue('not an address');
});

test('a wrong code is refused', async ({server, openDashboard}) => {
  const destination = createEmailAddress('supervisor');
  const dashboard = await openDashboard('/');
  await requestCode(dashboard, destination);
  await expect(dashboard.page.getByLabel('6-digit code')).toBeVisible();
  const code = await server.readCode(destination);

  await submitCode(dashboard, code === '000000' ? '111111' : '000000');

  await expect(dashboard.page.getByRole('alert')).toContainText(
    'That code isn’t right',
  );
});

test('a citizen is sent to the phone app', async ({city, openDashboard}) => {
  const dashboard = await openDashboard('/', {token: city.citizen.token});

  await expect(
    dashboard.page.getByText('Use the Saaf app on your phone'),
  ).toBeVisible();
});

test('a supervisor cannot open an administration page', async ({
  openAsSupervisor,
}) => {
  const {page} = await openAsSupervisor('/users');

  await expect(page.getByText('There is no such page')).toBeVisible();
  await expect(page.getByRole('link', {name: 'Users'})).toHaveCount(0);
});

test('a refused token returns to sign-in', async ({openDashboard}) => {
  const {page} = await openDashboard('/complaints', {token: 'expired'});

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});

test('signing out lasts across a reload', async ({openAsSupervisor}) => {
  const {page} = await openAsSupervisor('/complaints');

  await page.getByRole('button', {name: /Account and settings/}).click();
  await clickButton(page, 'Sign out');
  await page.reload();

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});

test('the chosen language lasts across a reload', async ({
  openAsSupervisor,
}) => {
  const dashboard = await openAsSupervisor('/complaints');
  const {page} = dashboard;

  await page.getByRole('button', {name: /Account and settings/}).click();
  await page.getByLabel('हिन्दी').check();
  await page.reload();

  await expect(page.getByRole('heading', {name: 'शिकायतें'})).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
});

test('high contrast changes the theme', async ({openAsSupervisor}) => {
  const {page} = await openAsSupervisor('/complaints');

  await page.getByRole('button', {name: /Account and settings/}).click();
  await page.getByLabel('High contrast').check();

  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
});

test('a page whose code is slow to arrive shows that it is loading', async ({
  openAsSupervisor,
}) => {
  const {page} = await openAsSupervisor('/complaints');
  await page.route('**/WorkersPage-*.js', () => {});

  await page.getByRole('link', {name: 'Workers'}).click();

  await expect(
    page.getByRole('status', {name: 'Loading'}).first(),
  ).toBeVisible();
});
