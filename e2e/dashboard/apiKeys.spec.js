import {expect, test} from '../support/fixtures';

async function issueKey({city, openDashboard}) {
  const dashboard = await openDashboard('/api-keys', {token: city.admin.token});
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

test('an issued key opens Open311', async ({city, openDashboard}) => {
  const {getOpen311Status} = await issueKey({city, openDashboard});

  expect(await getOpen311Status()).toBe(200);
});

test('copies an issued key', async ({city, openDashboard}) => {
  const {dashboard, key} = await issueKey({city, openDashboard});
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

test('a revoked key stops working', async ({city, openDashboard}) => {
  const {dashboard, name, getOpen311Status} = await issueKey({
    city,
    openDashboard,
  });
  await dashboard.dialog.getByRole('button', {name: 'Done'}).click();

  await dashboard.page.getByRole('button', {name: `Revoke ${name}`}).click();
  await dashboard.dialog.getByRole('button', {name: 'Revoke'}).click();

  await expect(dashboard.getRow(name)).toContainText('Revoked');
  expect(await getOpen311Status()).toBe(403);
});

test('has no axe violations', async ({city, openDashboard}) => {
  const {dashboard} = await issueKey({city, openDashboard});
  await dashboard.expectNoAxeViolations();

  await dashboard.dialog.getByRole('button', {name: 'Done'}).click();
  await dashboard.expectNoAxeViolations();
});
