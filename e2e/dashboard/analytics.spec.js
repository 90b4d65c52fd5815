import {createSquare, moveNorth} from '../support/city';
import {downloadCsvRecords, downloadPdfText} from '../support/downloads';
import {expect, test} from '../support/fixtures';
import {addSlaHistory} from '../support/slaHistory';

const paths = ['/heatmap', '/metrics', '/reports', '/workers'];
const cellSizeDegrees = 1 / 1024;

function getFigure(page, name) {
  return page.getByRole('listitem', {name, exact: true});
}

test('the table, the metrics, the CSV and the PDF agree', async ({
  city,
  openDashboard,
}) => {
  await addSlaHistory(city);
  const dashboard = await openDashboard('/metrics?period=last7Days', {
    token: city.supervisor.token,
  });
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
  openDashboard,
}) => {
  await city.addReport();

  const {page} = await openDashboard('/metrics', {
    token: city.supervisor.token,
  });

  await expect(getFigure(page, 'Resolved within SLA')).toContainText(
    '–Nothing is due yet',
  );
});

test('a click on the heatmap opens the complaints of that square', async ({
  city,
  openDashboard,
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
  const dashboard = await openDashboard(`/heatmap?zoneId=${zone.id}`, {
    token: city.admin.token,
  });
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

test('the busiest place opens its complaints from the keyboard', async ({
  city,
  openDashboard,
}) => {
  await city.addReport();
  await city.addReport();
  await city.addReport(moveNorth(city.center, 1500));
  const {page} = await openDashboard('/heatmap', {
    token: city.supervisor.token,
  });

  await page.getByRole('link', {name: /2 reports/}).press('Enter');

  await expect(page.getByText('1–2 of 2')).toBeVisible();
});

test('the Workers page shows a worker’s open shift', async ({
  city,
  openDashboard,
}) => {
  await city.addStaff('worker', 'Suresh Patil');
  await city.worker.api.startShift({body: city.center});
  const dashboard = await openDashboard('/workers?shift=on', {
    token: city.supervisor.token,
  });

  await dashboard.page.getByRole('button', {name: 'Lakshmi Devi'}).click();

  await expect(dashboard.getRow('Suresh Patil')).toHaveCount(0);
  await expect(dashboard.dialog.getByRole('listitem')).toHaveText([
    new RegExp(`${city.area.name}.*On shift`),
  ]);
});

test('a failed export says so and can be tried again', async ({
  city,
  openDashboard,
}) => {
  await city.addReport();
  const {page, toast} = await openDashboard('/reports', {
    token: city.supervisor.token,
  });
  await page.route('**/exports/reports.csv*', route => route.abort(), {
    times: 1,
  });

  await page.getByRole('button', {name: 'Download CSV'}).click();

  await expect(toast).toContainText(/connection/i);
  expect(await downloadCsvRecords(page)).toHaveLength(1);
});

test('the PDF of a period without reports says so', async ({
  city,
  openDashboard,
}) => {
  const {page} = await openDashboard('/reports', {
    token: city.supervisor.token,
  });

  expect(await downloadPdfText(page)).toContain('No reports in this period');
});

test('the PDF has a font for a zone name in each Indic script', async ({
  city,
  openDashboard,
}) => {
  // No vowel sign in these precedes its consonant, so the extracted order is the typed order.
  const words = ['नगर', 'ನಗರ', 'நகர', 'নগর', 'నగర', 'નગર', 'നഗര', 'ਨਗਰ', 'ନଗର'];
  await city.admin.api.updateZone({
    path: {id: city.zone.id},
    body: {name: words.join(' ')},
  });
  const {page} = await openDashboard('/reports', {
    token: city.supervisor.token,
  });

  expect(await downloadPdfText(page)).toContain(words.join(' '));
});

test('axe finds no violation on the pages with data', async ({
  city,
  openDashboard,
}) => {
  test.slow();
  await addSlaHistory(city);
  await city.addFacility();
  await city.worker.api.startShift({body: city.center});
  const dashboard = await openDashboard(paths[0], {
    token: city.supervisor.token,
  });

  for (const path of paths) {
    await dashboard.open(path);
    await dashboard.expectNoAxeViolations();
  }
  await dashboard.page.getByRole('button', {name: 'Lakshmi Devi'}).click();
  await dashboard.expectNoAxeViolations();
});

test('axe finds no violation on the empty pages in Hindi and high contrast', async ({
  city,
  openDashboard,
}) => {
  const {token} = await city.addStaff('supervisor', 'Anil Joshi', []);
  const dashboard = await openDashboard(paths[0], {
    token,
    language: 'hi',
    theme: 'highContrast',
  });

  for (const path of paths) {
    await dashboard.open(path);
    await dashboard.expectNoAxeViolations();
  }
});
