import {expect, test} from '../support/dashboardFixtures';
import {
  buildFacilityFile,
  chooseFile,
  finishImport,
} from '../support/importFile';

async function openColumnsStep({city, openAsAdmin}) {
  const citation = await city.admin.api.createCitation({
    body: {title: 'Toilet survey', issuer: 'City', publishedOn: '2026-04-01'},
  });
  const dashboard = await openAsAdmin('/import?kind=facilities');
  const {page} = dashboard;
  await chooseFile(page, 'toilets.csv', buildFacilityFile(city.center));
  await page.getByLabel('Type of facility').selectOption('toilet');
  await page.getByLabel('Source', {exact: true}).selectOption(citation.id);
  return dashboard;
}

test('the preview names the problem of each row', async ({
  city,
  openAsAdmin,
}) => {
  const dashboard = await openColumnsStep({city, openAsAdmin});

  await dashboard.page.getByRole('button', {name: 'Check the rows'}).click();

  await expect(dashboard.getRow('Old Fort')).toContainText('look swapped');
  await expect(dashboard.getRow('Highway Stop')).toContainText(
    'outside every zone',
  );
  await expect(dashboard.getRow('Temple Gate')).toContainText(
    '“Partly” isn’t yes or no',
  );
});

test('imported facilities reach citizens', async ({city, openAsAdmin}) => {
  const {page} = await openColumnsStep({city, openAsAdmin});

  await finishImport(page);

  const {items} = await city.citizen.api.listFacilities({
    query: {...city.center, limit: 3},
  });
  expect(items.map(facility => facility.name)).toEqual([
    'Bus Stand',
    'Fish Market',
    'Temple Gate',
  ]);
});

test('a missing column is named beside its field', async ({
  city,
  openAsAdmin,
}) => {
  const {page} = await openColumnsStep({city, openAsAdmin});
  await page.getByLabel('Longitude').selectOption('');

  await page.getByRole('button', {name: 'Check the rows'}).click();

  await expect(page.getByLabel('Longitude')).toHaveAccessibleDescription(
    'Choose one to continue.',
  );
});

test('a malformed file is refused with its line', async ({openAsAdmin}) => {
  const {page} = await openAsAdmin('/import');

  await chooseFile(page, 'wards.geojson', '{\n"type": "Feature",\n}');

  await expect(page.getByRole('alert')).toContainText(
    'isn’t valid GeoJSON at line 3',
  );
});

test('a link to another kind starts a new import', async ({
  city,
  openAsAdmin,
}) => {
  const {page} = await openColumnsStep({city, openAsAdmin});

  await page.getByRole('link', {name: 'Import'}).click();

  await expect(page.getByRole('radio', {name: 'Zones'})).toBeChecked();
});

test('axe finds no violation in any step', async ({city, openAsAdmin}) => {
  const dashboard = await openColumnsStep({city, openAsAdmin});

  await dashboard.expectNoAxeViolations();
  for (const [buttonName, expectedText] of [
    ['Check the rows', 'Back to columns'],
    ['Import 3 records', 'Import complete'],
    ['Import another file', 'What does the file list?'],
  ]) {
    await dashboard.page.getByRole('button', {name: buttonName}).click();
    await expect(dashboard.page.getByText(expectedText)).toBeVisible();
    await dashboard.expectNoAxeViolations();
  }
});
