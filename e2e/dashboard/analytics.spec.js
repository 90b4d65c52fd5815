import {createSquare, moveNorth} from '../support/city';
import {downloadCsvRecords, downloadPdfText} from '../support/downloads';
import {expect, test} from '../support/dashboardFixtures';
import {addSlaHistory} from '../support/slaHistory';

const cellSizeDegrees = 1 / 1024;

function getFigure(page, name) {
  return page.getByRole('listitem', {name, exact: true});
}

function getTableRow(page, tableName, text) {
  return page
    .getByRole('table', {name: tableName})
    .getByRole('row')
    .filter({hasText: text});
}

test('the table, the metrics, the CSV and the PDF agree', async ({
  city,
  openAsSupervisor,
}) => {
  await addSlaHistory(city);
  const dashboard = await openAsSupervisor('/metrics?period=last7Days');
  const {page} = dashboard;

  await expect(getFigure(page, 'Reports')).toContainText('4');
  await expect(getFigure(page, 'Resolved within SLA')).toContainText(
    '33%1 of 3 due',
  );

  await page.getByRole('link', {name: 'Export'}).click();
  const records = await downloadCsvRecords(page);
  expect(records.map(record => record.sla_met)).toEqual([
    'yes',
    'no',
    'no',
    '',
  ]);
  const pdfText = await downloadPdfText(page);
  expect(pdfText).toContain('Reports received: 4. Resolved: 2.');
  expect(pdfText).toContain('33% 1 of 3 due');

  await page.getByRole('link', {name: city.zone.name}).click();
  await expect(page.getByText('1–4 of 4')).toBeVisible();
});

test('compliance is a dash while nothing is due', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addReport();

  const {page} = await openAsSupervisor('/metrics');

  await expect(getFigure(page, 'Resolved within SLA')).toContainText(
    '–Nothing is due yet',
  );
});

test('the metrics count each status', async ({city, openAsSupervisor}) => {
  await addSlaHistory(city);

  const {page} = await openAsSupervisor('/metrics');

  await expect(getTableRow(page, 'Reports by status', 'Resolved')).toHaveText(
    'Resolved250%',
  );
});

test('the metrics show the median time to resolve', async ({
  city,
  openAsSupervisor,
}) => {
  await addSlaHistory(city);

  const {page} = await openAsSupervisor('/metrics');

  await expect(getFigure(page, 'Median time to resolve')).toContainText('35 h');
});

test('the metrics count a worker’s completions', async ({
  city,
  openAsSupervisor,
}) => {
  await addSlaHistory(city);

  const {page} = await openAsSupervisor('/metrics');

  await expect(
    getTableRow(page, 'Most tasks completed', 'Lakshmi Devi')
      .getByRole('cell')
      .first(),
  ).toHaveText('2');
});

test('the metrics average the ratings of a facility type', async ({
  city,
  openAsSupervisor,
}) => {
  const path = {id: (await city.addFacility()).id};
  await city.citizen.api.rateFacility({path, body: {stars: 4}});
  await city.worker.api.rateFacility({path, body: {stars: 5}});

  const {page} = await openAsSupervisor('/metrics');

  await expect(
    getTableRow(page, 'Facility cleanliness', 'Toilet'),
  ).toContainText('4.5');
});

test('the metrics show today’s attendance', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addStaff('worker', 'Suresh Patil');
  await city.worker.api.startShift({body: city.center});

  const {page} = await openAsSupervisor('/metrics');

  await expect(getFigure(page, 'Attendance')).toContainText(
    '1 of 2 workers today',
  );
});

test('the heatmap counts only the chosen category and period', async ({
  city,
  openAsSupervisor,
}) => {
  await addSlaHistory(city);
  await city.addReport({category: 'water_leak'});

  const {page} = await openAsSupervisor(
    '/heatmap?category=water_leak&period=today',
  );

  await expect(page.locator('main header').getByRole('status')).toHaveText(
    '1 report',
  );
});

test('the PDF states the zone’s deadline', async ({openAsSupervisor}) => {
  const {page} = await openAsSupervisor('/reports');

  expect(await downloadPdfText(page)).toContain('resolve within 48 h');
});

test('a click on the heatmap opens the complaints of that square', async ({
  city,
  openAsAdmin,
}) => {
  // The map centers on the zone, so this cell lies under the middle of the canvas.
  const {lat, lon} = moveNorth(city.center, 5000);
  const [cellLat, cellLon] = [lat, lon].map(
    degrees => (Math.floor(degrees / cellSizeDegrees) + 0.5) * cellSizeDegrees,
  );
  const center = {lat: cellLat, lon: cellLon};
  const zone = await city.admin.api.createZone({
    body: {name: 'Fairground', polygon: createSquare(center, 0.01)},
  });
  const expected = await city.addReport(center);
  await city.addReport(moveNorth(center, 600));
  const dashboard = await openAsAdmin(`/heatmap?zoneId=${zone.id}`);
  const map = dashboard.page.getByRole('region', {
    name: 'Map of report density',
  });

  await expect(async () => {
    await map.click();
    await expect(dashboard.page).toHaveURL(/complaints/, {timeout: 2000});
  }).toPass();

  await expect(dashboard.getRow(expected.reference)).toBeVisible();
  await expect(dashboard.page.getByText('1–1 of 1')).toBeVisible();
});

test('a hotspot opens its complaints from the keyboard', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addReport();
  await city.addReport();
  await city.addReport(moveNorth(city.center, 1500));
  const {page} = await openAsSupervisor('/heatmap');

  await page.getByRole('link', {name: /2 reports/}).press('Enter');

  await expect(page.getByText('1–2 of 2')).toBeVisible();
});

test('the Workers page shows a worker’s open shift', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addStaff('worker', 'Suresh Patil');
  await city.worker.api.startShift({body: city.center});
  const dashboard = await openAsSupervisor('/workers?shift=on');

  await dashboard.page.getByRole('button', {name: 'Lakshmi Devi'}).click();

  await expect(dashboard.getRow('Suresh Patil')).toHaveCount(0);
  await expect(dashboard.dialog.getByRole('listitem')).toHaveText([
    new RegExp(`${city.area.name}.*On shift`),
  ]);
});

test('a failed export says so and can be tried again', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addReport();
  const {page, toast} = await openAsSupervisor('/reports');
  await page.route('**/exports/reports.csv*', route => route.abort(), {
    times: 1,
  });

  await page.getByRole('button', {name: 'Download CSV'}).click();

  await expect(toast).toContainText(/connection/i);
  expect(await downloadCsvRecords(page)).toHaveLength(1);
});

test('the PDF of a period without reports says so', async ({
  openAsSupervisor,
}) => {
  const {page} = await openAsSupervisor('/reports');

  expect(await downloadPdfText(page)).toContain('No reports in this period');
});

test('the PDF names its zones even if the page failed to load them', async ({
  city,
  openAsSupervisor,
}) => {
  const dashboard = await openAsSupervisor('/workers');
  const {page} = dashboard;
  await page.route('**/zones/outlines', route => route.fulfill({status: 400}));
  await dashboard.open('/reports');
  await page.unrouteAll();

  expect(await downloadPdfText(page)).toContain(`Zones ${city.zone.name}`);
});

test('the longer period of the empty state keeps the other filters', async ({
  openAsSupervisor,
}) => {
  const {page} = await openAsSupervisor('/metrics?category=water_leak');

  await page.getByText('Show the last 12 months').click();

  await expect(page).toHaveURL(/category=water_leak&period=last365Days/);
});

test('the PDF has a font for a zone name in each Indic script', async ({
  city,
  openAsSupervisor,
}) => {
  // No vowel sign in these precedes its consonant, so the extracted order is the typed order.
  const words = ['नगर', 'ನಗರ', 'நகர', 'নগর', 'నగర', 'નગર', 'നഗര', 'ਨਗਰ', 'ନଗର'];
  await city.admin.api.updateZone({
    path: {id: city.zone.id},
    body: {name: words.join(' ')},
  });
  const {page} = await openAsSupervisor('/reports');

  expect(await downloadPdfText(page)).toContain(words.join(' '));
});
