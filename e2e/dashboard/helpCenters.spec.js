import {clickButton, expect, test} from '../support/dashboardFixtures';

const smsNumber = '+919845012345';

async function openWithCenter({city, openAsAdmin}) {
  const center = await city.admin.api.createHelpCenter({
    body: {
      name: `${city.zone.name} Desk`,
      phone: '1533',
      smsNumber,
      ...city.center,
    },
  });
  const dashboard = await openAsAdmin('/help-centers');
  const clickAction = name =>
    dashboard.getRow(center.name).getByRole('button', {name}).click();
  return {center, dashboard, clickAction};
}

test('adds a help center with its number as typed', async ({
  city,
  openAsAdmin,
}) => {
  const dashboard = await openAsAdmin('/help-centers');
  const {page, dialog} = dashboard;

  await page.getByRole('button', {name: 'Add help center'}).click();
  await dialog.getByLabel('Name').fill('Ghat Control Room');
  await dialog.getByLabel('Phone number').fill('1533');
  await dialog.getByLabel('SMS number').fill('098450 12345');
  await dialog.getByLabel('Latitude').fill(String(city.center.lat));
  await dialog.getByLabel('Longitude').fill(String(city.center.lon));
  await dialog.getByRole('button', {name: 'Save'}).click();

  await expect(dashboard.getRow('Ghat Control Room')).toContainText(smsNumber);
});

test('shows an invalid SMS number beside its field', async ({
  city,
  openAsAdmin,
}) => {
  const {dashboard, clickAction} = await openWithCenter({city, openAsAdmin});

  await clickAction(/^Edit/);
  await dashboard.dialog.getByLabel('SMS number').fill('98450');
  await dashboard.dialog.getByRole('button', {name: 'Save'}).click();

  await expect(
    dashboard.dialog.getByLabel('SMS number'),
  ).toHaveAccessibleDescription(/isn’t valid/);
});

test('sends a test SMS', async ({city, server, openAsAdmin}) => {
  const {center, dashboard, clickAction} = await openWithCenter({
    city,
    openAsAdmin,
  });

  await clickAction(/^Send a test SMS/);
  await dashboard.dialog.getByRole('button', {name: 'Send test'}).click();

  await expect(dashboard.toast).toContainText('Test sent');
  const [actualMessage] = await server.listMessages(smsNumber);
  expect(actualMessage.body).toContain(center.name);
});

test('says when the gateway refuses a test SMS', async ({
  city,
  server,
  openAsAdmin,
}) => {
  const {dashboard, clickAction} = await openWithCenter({city, openAsAdmin});
  await server.setSmsFailing(true);

  await clickAction(/^Send a test SMS/);
  await dashboard.dialog.getByRole('button', {name: 'Send test'}).click();

  await expect(dashboard.dialog.getByRole('alert')).toContainText(
    'didn’t accept the test message',
  );
});

test('has no axe violations', async ({city, openAsAdmin}) => {
  const {dashboard, clickAction} = await openWithCenter({city, openAsAdmin});
  await dashboard.expectNoAxeViolations();

  await clickAction(/^Edit/);
  await dashboard.expectNoAxeViolations();
});

test('deletes a help center', async ({city, openAsAdmin}) => {
  const {center, dashboard, clickAction} = await openWithCenter({
    city,
    openAsAdmin,
  });

  await clickAction(/^Delete/);
  await clickButton(dashboard.dialog, 'Delete');

  await expect(dashboard.toast).toContainText(`${center.name} deleted`);
});
