import {captureEachVariant} from '../../support/captureDashboard';
import {buildFacilityFile, chooseFile} from '../../support/importFile';

const seededCenter = {lat: 21.15, lon: 79.09};

captureEachVariant('import', 'admin', async tools => {
  const {dashboard, page, capture, clickButton, getText} = tools;
  const getField = key => page.getByLabel(getText(key), {exact: true});
  await dashboard.open('/import?kind=facilities');
  await capture('import-file');

  await chooseFile(page, 'toilets.csv', 'name,lat\n"Gate 1,21.1');
  await page.getByRole('alert').waitFor();
  await capture('import-refused');

  await chooseFile(page, 'toilets.csv', buildFacilityFile(seededCenter));
  await getField('import:facilityTypeLabel').selectOption('toilet');
  await getField('common:records.source').selectOption({index: 1});
  await capture('import-columns');

  await clickButton('import:checkRows');
  await page.getByRole('table').waitFor();
  await capture('import-preview');

  await page.getByRole('main').getByRole('button').last().click();
  await page.getByText(getText('import:doneTitle')).waitFor();
  await capture('import-done');
});
