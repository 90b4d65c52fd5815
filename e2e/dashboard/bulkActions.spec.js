import {clickButton, expect, test} from '../support/dashboardFixtures';

async function selectReports({page}, reports) {
  for (const {reference} of reports) {
    await page.getByLabel(`Select ${reference}`).check();
  }
}

test('assigning reports a result for each row', async ({
  city,
  openAsSupervisor,
}) => {
  const [open, withdrawn] = [await city.addReport(), await city.addReport()];
  const dashboard = await openAsSupervisor('/complaints');
  await selectReports(dashboard, [open, withdrawn]);
  await city.citizen.api.withdrawReport({path: {id: withdrawn.id}});

  await clickButton(dashboard.page.getByLabel('Selected complaints'), 'Assign');
  await dashboard.dialog.getByLabel('Lakshmi Devi').check();
  await clickButton(dashboard.dialog, 'Assign');

  const results = dashboard.dialog.getByRole('listitem');
  await expect(results.filter({hasText: open.reference})).toContainText(
    'Assigned',
  );
  await expect(results.filter({hasText: withdrawn.reference})).toContainText(
    'the status is now “Withdrawn”',
  );
});

test('Enter in the worker search assigns nothing', async ({
  city,
  openAsSupervisor,
}) => {
  await Promise.all(
    ['Abdul Khan', 'Rekha Verma', 'Suresh Patil'].map(name =>
      city.addStaff('worker', name),
    ),
  );
  const report = await city.addReport();
  const dashboard = await openAsSupervisor('/complaints');
  const {page, dialog} = dashboard;
  await selectReports(dashboard, [report]);
  await clickButton(page.getByLabel('Selected complaints'), 'Assign');
  await clickButton(dialog, 'Show all 4 workers');

  await dialog.getByRole('searchbox').fill('Suresh');
  await page.keyboard.press('Enter');

  await expect(dialog.getByRole('radio')).toHaveCount(2);
  const actual = await city.citizen.api.getReport({path: {id: report.id}});
  expect(actual.status).toBe('submitted');
});

test('rejecting gives each author the reason', async ({
  city,
  openAsSupervisor,
}) => {
  await Promise.all([city.addReport(), city.addReport()]);
  const dashboard = await openAsSupervisor('/complaints');
  await dashboard.page.getByLabel('Select all on this page').check();

  await clickButton(dashboard.page.getByLabel('Selected complaints'), 'Reject');
  await clickButton(dashboard.dialog, 'On private property');
  await clickButton(dashboard.dialog, 'Reject');

  await expect(dashboard.dialog).toContainText('2 of 2 done');
  const {items} = await city.citizen.api.listMyReports();
  const actual = items.map(report => report.rejectReason);
  expect(actual).toEqual(['On private property', 'On private property']);
});

test('merging keeps the oldest complaint', async ({city, openAsSupervisor}) => {
  const oldest = await city.addReport();
  const newest = await city.addReport({}, await city.addCitizen());
  const dashboard = await openAsSupervisor('/complaints');
  await selectReports(dashboard, [oldest, newest]);

  await clickButton(dashboard.page, 'Merge');
  await clickButton(dashboard.dialog, 'Merge');

  await expect(dashboard.getRow(oldest.reference)).toContainText('+1 affected');
});
