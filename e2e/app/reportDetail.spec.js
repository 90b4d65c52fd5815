import {getButton, getVisibleText, openMyReports} from '../support/appFlows';
import {expect, test} from '../support/fixtures';

const getReport = (city, {id}) => city.citizen.api.getReport({path: {id}});

async function openReport(openPhone, city, report) {
  const phone = await openPhone({session: city.citizen, position: city.center});
  await phone.openLink(`saaf://reports/${report.id}`);
  return phone;
}

test('the author withdraws a submitted report', async ({city, openPhone}) => {
  const report = await city.addReport();
  const {page} = await openReport(openPhone, city, report);

  await getButton(page, 'Withdraw report').click();
  await getButton(page, 'Yes, withdraw').click();

  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();
  expect((await getReport(city, report)).status).toBe('withdrawn');
});

test('"Is it clean now?" confirms a fix', async ({city, openPhone}) => {
  const report = await city.addReport();
  await city.resolveReport(report);
  const {page} = await openReport(openPhone, city, report);

  await getButton(page, "Yes, it's fixed").click();

  await expect(getVisibleText(page, 'Confirmed as fixed')).toBeVisible();
  expect((await getReport(city, report)).confirmedAt).toBeDefined();
});

test('"Is it clean now?" reopens a report with a note', async ({
  city,
  openPhone,
}) => {
  const report = await city.addReport();
  await city.resolveReport(report);
  const {page} = await openReport(openPhone, city, report);

  await getButton(page, 'No, reopen').click();
  await page.getByLabel('What is still wrong? (optional)').fill('Half is left');
  await getButton(page, 'Reopen report').click();

  await expect(getVisibleText(page, 'Reopened')).toBeVisible();
  const actual = await getReport(city, report);
  expect(actual.timeline.at(-1)).toMatchObject({
    to: 'submitted',
    note: 'Half is left',
  });
});

test('a merged report follows the outcome of the one that remains', async ({
  city,
  openPhone,
}) => {
  const remainingReport = await city.addReport({}, await city.addCitizen());
  const report = await city.addReport();
  await city.supervisor.api.mergeReports({
    path: {id: remainingReport.id},
    body: {duplicateIds: [report.id]},
  });
  const {page} = await openReport(openPhone, city, report);
  await expect(
    getVisibleText(page, 'Joined with another report'),
  ).toBeVisible();

  await city.resolveReport(remainingReport);

  await expect(getVisibleText(page, 'Resolved')).toBeVisible();
});

test('a follower stops following a report', async ({city, openPhone}) => {
  const report = await city.addReport({}, await city.addCitizen());
  await city.citizen.api.followReport({
    path: {id: report.id},
    body: city.center,
  });
  const {page} = await openPhone({session: city.citizen});
  await openMyReports(page);
  await getButton(page, /^Garbage pile/).click();

  await getButton(page, 'Stop following').click();
  await getButton(page, 'Yes, stop').click();

  await expect(
    page.getByRole('heading', {name: 'No reports yet'}),
  ).toBeVisible();
});

test('My reports filters by status', async ({city, openPhone}) => {
  await city.resolveReport(await city.addReport({category: 'water_leak'}));
  await city.addReport();
  const {page} = await openPhone({session: city.citizen});
  await openMyReports(page);

  await page.getByRole('radio', {name: 'Resolved'}).click();

  await expect(getButton(page, /^(Water leak|Garbage pile)/)).toHaveText([
    /^Water leak/,
  ]);
});

test('a listed report opens offline after a restart', async ({
  city,
  openPhone,
}) => {
  const report = await city.addReport();
  const phone = await openPhone({session: city.citizen});
  const {page} = phone;
  await expect(getButton(page, /^Garbage pile/)).toBeVisible();
  await phone.setOffline();
  await phone.restart();

  await getButton(page, /^Garbage pile/).click();

  await expect(
    page.getByRole('heading', {name: `Report ${report.reference}`}),
  ).toBeVisible();
});

test('the viewer pages through the photos of a report', async ({
  city,
  openPhone,
}) => {
  const photoUrls = [
    await city.uploadPhoto(city.citizen),
    await city.uploadPhoto(city.citizen),
  ];
  const {page} = await openReport(
    openPhone,
    city,
    await city.addReport({photoUrls}),
  );
  await getButton(page, 'View photo 1').click();

  await getButton(page, 'Next photo').click();

  await expect(
    page.getByRole('img', {name: 'Photo', exact: true}).locator('img'),
  ).toHaveAttribute('src', photoUrls[1]);
});

test('the address hands the report position to the map app', async ({
  city,
  openPhone,
}) => {
  const report = await city.addReport();
  const phone = await openReport(openPhone, city, report);

  await getButton(phone.page, `${report.address} Directions`).click();

  await expect
    .poll(() => phone.getOpenedLinks())
    .toEqual([expect.stringContaining(`${report.lat},${report.lon}`)]);
});
