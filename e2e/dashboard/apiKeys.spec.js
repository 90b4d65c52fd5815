import {expect, test} from '../support/dashboardFixtures';

async function issueKey({city, openAsAdmin}) {
  const dashboard = await openAsAdmin('/api-keys');
  const {page, dialog} = dashboard;
  const name = `${city.zone.name} call center`;
  const discoveryUrl = await page.getByLabel('Open311 address').inputValue();

  await page.getByRole('button', {name: 'Issue key'}).click();
  await dialog.getByLabel('Name').fill(name);
  await dialog.getByRole('button', {name: 'Issue key'}).click();
  const key = await dialog
    .getByRole('textbox', {name: 'API key', exact: true})
    .inputValue();

  const getOpen311Status = async () =>
    (await fetch(`${discoveryUrl}?api_key=${key}`)).status;
  return {dashboard, name, key, getOpen311Status};
}

test('an issued key opens Open311', async ({city, openAsAdmin}) => {
  const {getOpen311Status} = await issueKey({city, openAsAdmin});

  expect(await getOpen311Status()).toBe(200);
});

test('copies an issued key', async ({city, openAsAdmin}) => {
  const {dashboard, key} = await issueKey({city, openAsAdmin});
  await dashboard.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);

  await dashboard.dialog.getByRole('button', {name: 'Copy'}).click();

  await expect(
    dashboard.dialog.getByRole('button', {name: 'Copied'}),
  ).toBeVisible();
  expect(
    await dashboard.page.evaluate(() => navigator.clipboard.readText()),
  ).toBe(key);
});

test('a revoked key stops working', async ({city, openAsAdmin}) => {
  const {dashboard, name, getOpen311Status} = await issueKey({
    city,
    openAsAdmin,
  });
  await dashboard.dialog.getByRole('button', {name: 'Done'}).click();

  await dashboard.page.getByRole('button', {name: `Revoke ${name}`}).click();
  await dashboard.dialog.getByRole('button', {name: 'Revoke'}).click();

  await expect(dashboard.getRow(name)).toContainText('Revoked');
  expect(await getOpen311Status()).toBe(403);
});

test('has no axe violations', async ({city, openAsAdmin}) => {
  const {dashboard} = await issueKey({city, openAsAdmin});
  await dashboard.expectNoAxeViolations();

  await dashboard.dialog.getByRole('button', {name: 'Done'}).click();
  await dashboard.expectNoAxeViolations();
});
