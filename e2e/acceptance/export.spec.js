import {downloadCsvRecords} from '../support/downloads';
import {expect, test} from '../support/fixtures';
import {addSlaHistory} from '../support/slaHistory';

const eightDaysSeconds = 8 * 24 * 3600;

test('Acceptance check 12: the CSV of a zone and the past week has each status, resolution time and SLA result', async ({
  city,
  server,
  openDashboard,
}) => {
  await server.setClockOffset(-eightDaysSeconds);
  await city.addReport();
  const {met, late, overdue, notYetDue} = await addSlaHistory(city);
  const {page} = await openDashboard('/reports', {
    token: city.supervisor.token,
  });

  await page.getByRole('button', {name: /^Zones/}).click();
  await page.getByRole('checkbox', {name: city.zone.name}).click();
  await page.keyboard.press('Escape');
  await page
    .getByRole('combobox', {name: 'Period'})
    .selectOption('Last 7 days');
  const records = await downloadCsvRecords(page);

  const actual = records.map(record => [
    record.id,
    record.status,
    record.resolution_hours && Math.round(record.resolution_hours),
    record.sla_met,
  ]);
  expect(actual).toEqual([
    [met.id, 'resolved', 10, 'yes'],
    [late.id, 'resolved', 60, 'no'],
    [overdue.id, 'submitted', '', 'no'],
    [notYetDue.id, 'submitted', '', ''],
  ]);
});
