import {
  fillReport,
  finishTask,
  getButton,
  getVisibleText,
  goBack,
  openMyReports,
  openTask,
} from '../support/appFlows';
import {moveNorth} from '../support/city';
import {expect, test} from '../support/fixtures';

test('Acceptance check 2: a report with one photo is listed as Submitted, with its address and zone', async ({
  city,
  openPhone,
}) => {
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });

  await fillReport(page);
  await getButton(page, 'Send report').click();
  await goBack(page);
  await openMyReports(page);

  const row = getButton(page, /^Garbage pile/);
  await expect(row).toContainText('Submitted');
  await expect(row).toContainText(`${city.area.name}, ${city.zone.name}`);
  const {items} = await city.citizen.api.listMyReports();
  expect(items).toMatchObject([
    {zoneId: city.zone.id, photoUrls: [expect.any(String)]},
  ]);
});

test('Acceptance check 3: a point outside every zone is refused with the coverage message', async ({
  city,
  openPhone,
}) => {
  // The zone ends 2,224 m north of its center, and the map is tapped well north of the phone.
  const {page} = await openPhone({
    session: city.citizen,
    position: moveNorth(city.center, 2200),
  });
  await fillReport(page);
  await getButton(page, 'Move pin').click();
  await page
    .getByRole('group', {name: 'Map'})
    .click({position: {x: 195, y: 60}});
  await getButton(page, 'Use this location').click();

  await getButton(page, 'Send report').click();

  await expect(page.getByRole('alert')).toHaveText(
    "This location isn't covered yet",
  );
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  expect((await city.citizen.api.listMyReports()).items).toEqual([]);
});

test('Acceptance check 4: a report made in airplane mode waits, and uploads once online', async ({
  city,
  openPhone,
}) => {
  const phone = await openPhone({session: city.citizen, position: city.center});
  const {page} = phone;
  await phone.setOffline();

  await fillReport(page);
  await getButton(page, 'Send report').click();
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await phone.setOffline(false);

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  const {items} = await city.citizen.api.listMyReports();
  expect(items).toMatchObject([{photoUrls: [expect.any(String)]}]);
});

test('Acceptance check 5: the citizen gets a push for each change, and sees the after-photo', async ({
  city,
  openPhone,
  openDashboard,
}) => {
  const report = await city.addReport();
  const citizenPhone = await openPhone({
    session: city.citizen,
    position: city.center,
  });
  const workerPhone = await openPhone({
    session: city.worker,
    position: city.center,
  });
  const dashboard = await openDashboard('/complaints', {
    token: city.supervisor.token,
  });

  await dashboard
    .getRow(report.reference)
    .getByRole('button', {name: /^Assign/})
    .click();
  await dashboard.dialog.getByRole('radio', {name: /Lakshmi Devi/}).click();
  await dashboard.dialog
    .getByRole('button', {name: /^Assign to Lakshmi/})
    .click();
  await openTask(workerPhone.page, 'Garbage pile');
  await finishTask(workerPhone.page);

  await expect.poll(() => citizenPhone.getNotifications()).toHaveLength(3);
  const notifications = await citizenPhone.getNotifications();
  expect(notifications.map(notification => notification.title)).toEqual([
    'Report assigned',
    'Work has started',
    'Report resolved',
  ]);
  await citizenPhone.tapNotification(notifications[2]);
  const {afterPhotoUrl} = await city.citizen.api.getReport({
    path: {id: report.id},
  });
  const afterPhoto = getButton(citizenPhone.page, 'View photo: After').locator(
    'img',
  );
  await expect(afterPhoto).toHaveAttribute('src', afterPhotoUrl);
  await expect(afterPhoto).not.toHaveJSProperty('naturalWidth', 0);
});

test('Acceptance check 6: Start is blocked beyond 100 m, and shows the distance', async ({
  city,
  openPhone,
}) => {
  const task = await city.assignReport(await city.addReport());
  const {page} = await openPhone({
    session: city.worker,
    position: moveNorth(city.center, 240),
  });
  await openTask(page, 'Garbage pile');

  await getButton(page, 'Start').click();

  await expect(getVisibleText(page, 'You are 240 m away')).toBeInViewport();
  const actual = await city.worker.api.getTask({path: {id: task.id}});
  expect(actual.status).toBe('accepted');
});
