import {createEmailAddress} from '../support/city';
import {
  clickButton,
  expect,
  fillFields,
  test,
} from '../support/dashboardFixtures';

const getSearchPath = account => `/users?search=${account.destination}`;

test('registered staff sign in with their role and zone', async ({
  city,
  server,
  openAsAdmin,
}) => {
  const destination = createEmailAddress('worker');
  const dashboard = await openAsAdmin('/users');
  const {page, dialog} = dashboard;

  await clickButton(page, 'Add staff');
  await fillFields(dialog, {
    Name: 'Imran Shaikh',
    'Phone number or e-mail': destination,
  });
  await clickButton(dialog, 'Zones');
  await page.getByRole('checkbox', {name: city.zone.name, exact: true}).check();
  await page.keyboard.press('Escape');
  await clickButton(dialog, 'Save');

  await expect(dashboard.toast).toContainText('Saved');
  const {user} = await server.signIn(destination);
  expect(user).toMatchObject({role: 'worker', zoneIds: [city.zone.id]});
});

test('an address that has an account gets its error beside the field', async ({
  city,
  openAsAdmin,
}) => {
  const {page, dialog} = await openAsAdmin('/users');

  await clickButton(page, 'Add staff');
  await fillFields(dialog, {
    Name: 'Imran Shaikh',
    'Phone number or e-mail': city.worker.destination,
  });
  await clickButton(dialog, 'Save');

  await expect(
    dialog.getByLabel('Phone number or e-mail'),
  ).toHaveAccessibleDescription('This is already in use.');
});

test('a role change appears in the audit log', async ({city, openAsAdmin}) => {
  const dashboard = await openAsAdmin(getSearchPath(city.worker));
  await clickButton(dashboard.page, 'Edit Lakshmi Devi');
  await dashboard.dialog.getByLabel('Role').selectOption('Supervisor');
  await clickButton(dashboard.dialog, 'Save');
  await expect(dashboard.toast).toContainText('Saved');

  await dashboard.page.getByRole('link', {name: 'Audit log'}).click();

  await expect(dashboard.getRow('Changed a role').first()).toContainText(
    'Lakshmi Devi · Worker → Supervisor',
  );
});

test('the last administrator cannot be demoted', async ({
  city,
  openAsAdmin,
}) => {
  const {page, dialog} = await openAsAdmin(getSearchPath(city.admin));

  await clickButton(page, /^Edit /);
  await dialog.getByLabel('Role').selectOption('Citizen');
  await clickButton(dialog, 'Save');

  await expect(dialog.getByRole('alert')).toContainText('last administrator');
});

test('suspending a supervisor signs out their dashboard', async ({
  city,
  openAsAdmin,
  openAsSupervisor,
}) => {
  const supervisorDashboard = await openAsSupervisor('/complaints');
  const {page, dialog} = await openAsAdmin(getSearchPath(city.supervisor));

  await clickButton(page, 'Edit Meera Rao');
  await dialog.getByLabel('Suspended').check();
  await clickButton(dialog, 'Save');

  await expect(
    supervisorDashboard.page.getByRole('button', {name: 'Send code'}),
  ).toBeVisible({timeout: 45_000});
});

test('a deleted worker loses access', async ({city, openAsAdmin}) => {
  const dashboard = await openAsAdmin(getSearchPath(city.worker));

  await clickButton(dashboard.page, 'Delete Lakshmi Devi');
  await clickButton(dashboard.dialog, 'Delete');

  await expect(dashboard.toast).toContainText('deleted');
  await expect(city.worker.api.getMe()).rejects.toMatchObject({status: 401});
});
