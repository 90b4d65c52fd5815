import {saveScreenshot, test} from '../support/fixtures';
import {buildFacilityFile, chooseFile} from '../support/importFile';

const seededCenter = {lat: 21.15, lon: 79.09};

test('import', async ({server, openDashboard}) => {
  const {token} = await server.signIn('admin@example.test');
  const {page} = await openDashboard('/import?kind=facilities', {token});
  await saveScreenshot(page, 'dashboard/import-file');

  await chooseFile(page, 'toilets.csv', 'name,lat\n"Gate 1,21.1');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'dashboard/import-refused');

  await chooseFile(page, 'toilets.csv', buildFacilityFile(seededCenter));
  await page.getByLabel('Type of facility').selectOption('toilet');
  await page.getByLabel('Source', {exact: true}).selectOption({index: 1});
  await saveScreenshot(page, 'dashboard/import-columns');

  await page.getByRole('button', {name: 'Check the rows'}).click();
  await page.getByRole('button', {name: 'Zoom in'}).waitFor();
  await page.waitForLoadState('networkidle');
  await saveScreenshot(page, 'dashboard/import-preview');

  await page.getByRole('button', {name: 'Import 3 records'}).click();
  await page.getByText('Import complete').waitFor();
  await saveScreenshot(page, 'dashboard/import-done');
});
