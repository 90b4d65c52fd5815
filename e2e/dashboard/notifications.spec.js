import {clickButton, expect, test} from '../support/dashboardFixtures';

test('a dirty facility gets its cleaning task in one click', async ({
  city,
  openAsSupervisor,
}) => {
  const facility = await city.addFacility();
  const dashboard = await openAsSupervisor('/complaints');
  await city.citizen.api.rateFacility({
    path: {id: facility.id},
    body: {stars: 1},
  });

  await clickButton(dashboard.page, 'Notifications, 1 unread');
  await expect(dashboard.dialog).toContainText('Market Toilet was rated dirty');
  await clickButton(dashboard.dialog, 'Create cleaning task');

  await expect(dashboard.toast).toContainText('Cleaning task');
  const {items} = await city.worker.api.listTasks();
  expect(items.map(task => task.report.facilityId)).toEqual([facility.id]);
});

test('an escalated alert links to the Alerts page', async ({
  city,
  server,
  openAsSupervisor,
}) => {
  await city.citizen.api.createAlert({body: city.center});
  const {page, dialog} = await openAsSupervisor('/complaints');
  await server.setClockOffset(3 * 60);

  await clickButton(page, /^Notifications/);
  await dialog
    .getByRole('link', {name: 'hasn’t been acknowledged'})
    .click({timeout: 45_000});

  await expect(page.getByRole('heading', {name: 'Alerts'})).toBeVisible();
});

test('Mark all as read clears the count', async ({city, openAsSupervisor}) => {
  const facility = await city.addFacility();
  await city.citizen.api.rateFacility({
    path: {id: facility.id},
    body: {stars: 1},
  });
  const {page} = await openAsSupervisor('/complaints');
  await clickButton(page, 'Notifications, 1 unread');

  await clickButton(page, 'Mark all as read');

  await expect(
    page.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});
