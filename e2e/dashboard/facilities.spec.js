import {
  clickButton,
  expect,
  fillFields,
  test,
} from '../support/dashboardFixtures';

const getListPath = city => `/facilities?zoneId=${city.zone.id}`;

test('a new facility reaches the app’s finder', async ({city, openAsAdmin}) => {
  const dashboard = await openAsAdmin(getListPath(city));
  const {page} = dashboard;
  await clickButton(page, 'Add facility');

  await fillFields(dashboard.dialog, {
    Name: 'Temple Toilet',
    Latitude: city.center.lat,
    Longitude: city.center.lon,
  });
  await clickButton(dashboard.dialog, 'Accessibility');
  await page.getByLabel('Ramp').check();
  await page.keyboard.press('Escape');
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.getRow('Temple Toilet')).toBeVisible();
  const {items} = await city.citizen.api.listFacilities({query: city.center});
  expect(items[0]).toMatchObject({
    name: 'Temple Toilet',
    accessibility: ['ramp'],
  });
});

test('a save whose response was lost is not repeated', async ({
  city,
  openAsAdmin,
}) => {
  const dashboard = await openAsAdmin(getListPath(city));
  const {page, dialog} = dashboard;
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/facilities', dropResponse, {times: 1});
  await clickButton(page, 'Add facility');
  await fillFields(dialog, {
    Name: 'Temple Toilet',
    Latitude: city.center.lat,
    Longitude: city.center.lon,
  });
  await clickButton(dialog, 'Save');
  await expect(dialog.getByRole('alert')).toContainText(
    'Can’t reach the server',
  );

  await clickButton(dialog, 'Save');

  await expect(page.getByText('1–1 of 1')).toBeVisible();
});

test('a manual status is marked as such', async ({city, openAsAdmin}) => {
  await city.addFacility();
  const dashboard = await openAsAdmin(getListPath(city));

  await clickButton(dashboard.page, 'Set the cleanliness of Market Toilet');
  await dashboard.dialog.getByLabel('Needs attention').check();
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.getRow('Market Toilet')).toContainText(
    'Needs attentionSet by hand',
  );
});

test('printing shows one QR card per matching facility, and nothing else', async ({
  city,
  openAsAdmin,
}) => {
  await city.addFacility();
  await city.addFacility({name: 'Station Tap', type: 'water_point'});
  const dashboard = await openAsAdmin(getListPath(city));
  const {page} = dashboard;
  await clickButton(page, 'QR sheets');
  await expect(dashboard.dialog).toContainText('2 codes');

  await page.emulateMedia({media: 'print'});

  await expect(
    page.getByText('Scan to rate it').filter({visible: true}),
  ).toHaveCount(2);
  await expect(page.locator('table')).toBeHidden();
});

test('an edit keeps the fields that it does not change', async ({
  city,
  openAsAdmin,
}) => {
  const unchangedValues = {hours: '24 hours', accessibility: ['ramp']};
  await city.addFacility(unchangedValues);
  const dashboard = await openAsAdmin(getListPath(city));

  await clickButton(dashboard.page, 'Edit Market Toilet');
  await fillFields(dashboard.dialog, {Name: 'Bazaar Toilet'});
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.getRow('Bazaar Toilet')).toBeVisible();
  const {items} = await city.citizen.api.listFacilities({query: city.center});
  expect(items[0]).toMatchObject(unchangedValues);
});

test('a deleted facility leaves the list', async ({city, openAsAdmin}) => {
  await city.addFacility();
  const dashboard = await openAsAdmin(getListPath(city));

  await clickButton(dashboard.page, 'Delete Market Toilet');
  await clickButton(dashboard.dialog, 'Delete');

  await expect(dashboard.page.getByText('Nothing matches')).toBeVisible();
});

test('a supervisor sees facilities but cannot edit them', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addFacility();

  const dashboard = await openAsSupervisor('/facilities');

  await expect(dashboard.getRow('Market Toilet')).toBeVisible();
  await expect(
    dashboard.page.getByRole('button', {name: /^(Add|Edit|Delete) /}),
  ).toHaveCount(0);
});

test('the browser’s Back button asks before discarding a form', async ({
  openAsAdmin,
}) => {
  const {page, dialog} = await openAsAdmin('/users');
  await page.getByRole('link', {name: 'Facilities'}).click();
  await clickButton(page, 'Add facility');
  await fillFields(dialog, {Name: 'Temple Toilet'});

  await page.evaluate(() => window.history.back());
  await clickButton(dialog, 'Keep editing');

  await expect(dialog.getByLabel('Name')).toHaveValue('Temple Toilet');
});
