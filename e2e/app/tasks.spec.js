import {
  endShift,
  finishTask,
  getButton,
  getVisibleText,
  goBack,
  openTab,
  openTask,
} from '../support/appFlows';
import {moveNorth} from '../support/city';
import {expect, test} from '../support/fixtures';

async function addOpenTask(city, values) {
  const report = await city.addReport(values);
  await city.supervisor.api.assignReport({path: {id: report.id}, body: {}});
  return report;
}

async function listHistory(city, {id}) {
  const {timeline} = await city.supervisor.api.getReport({path: {id}});
  return timeline.map(event => event.action);
}

test("a worker's full day with no signal arrives once and in order", async ({
  city,
  openPhone,
}) => {
  const leakPosition = moveNorth(city.center, 900);
  const pile = await city.addReport();
  const drain = await city.addReport({category: 'blocked_drain'});
  await city.assignReport(pile);
  await city.assignReport(drain);
  const leak = await addOpenTask(city, {
    category: 'water_leak',
    ...leakPosition,
  });
  const phone = await openPhone({session: city.worker, position: city.center});
  const {page} = phone;
  await expect(getButton(page, /^Water leak/)).toBeVisible();
  await phone.setOffline();

  await openTab(page, 'Shift');
  await getButton(page, 'Start shift').click();
  await expect(getButton(page, 'End shift')).toBeVisible();
  await openTab(page, 'Tasks');
  await openTask(page, 'Garbage pile');
  await finishTask(page, 'Two loads');
  await phone.restart();
  await openTask(page, 'Blocked drain');
  await getButton(page, 'Mark as blocked').click();
  await page.getByRole('radio', {name: 'Needs a vehicle or tools'}).click();
  await getButton(page, 'Tell my supervisor').click();
  await expect(getVisibleText(page, 'Blocked, waiting to send')).toBeVisible();
  await goBack(page);
  await phone.moveTo(leakPosition);
  await openTask(page, 'Water leak');
  await getButton(page, 'Accept task').click();
  await finishTask(page);
  await goBack(page);
  await openTab(page, 'Shift');
  await endShift(page);
  await expect(
    getButton(page, 'No internet. 8 updates are waiting to send.'),
  ).toBeVisible();

  await phone.moveTo(moveNorth(city.center, 5000));
  await phone.restart();
  await phone.setOffline(false);

  await expect(
    page.getByRole('heading', {name: 'No tasks right now'}),
  ).toBeVisible();
  await expect
    .poll(async () => (await city.worker.api.listMyShifts()).items)
    .toMatchObject([{endLat: leakPosition.lat, completedTaskCount: 2}]);
  expect(await listHistory(city, pile)).toEqual([
    'submit',
    'assign',
    'start',
    'complete',
  ]);
  expect(await listHistory(city, drain)).toEqual(['submit', 'assign', 'block']);
  expect(await listHistory(city, leak)).toEqual([
    'submit',
    'assign',
    'start',
    'complete',
  ]);
});

test('assigned tasks are pinned above open ones, and each group is nearest first', async ({
  city,
  openPhone,
}) => {
  await addOpenTask(city, {
    category: 'water_leak',
    ...moveNorth(city.center, 600),
  });
  await addOpenTask(city, {
    category: 'dirty_toilet',
    ...moveNorth(city.center, 300),
  });
  await city.assignReport(await city.addReport(moveNorth(city.center, 1500)));

  const {page} = await openPhone({session: city.worker, position: city.center});

  await expect(getButton(page, /Due in/)).toHaveText([
    /^Garbage pile1.5 km/,
    /^Dirty toilet300 m/,
    /^Water leak600 m/,
  ]);
});

test('an offline accept that another worker won shows its reason, and can be discarded', async ({
  city,
  openPhone,
}) => {
  await addOpenTask(city);
  const otherWorker = await city.addStaff('worker', 'Ravi Kumar');
  const phone = await openPhone({session: city.worker, position: city.center});
  const {page} = phone;
  await openTask(page, 'Garbage pile');
  await phone.setOffline();
  await getButton(page, 'Accept task').click();
  await goBack(page);
  const [task] = (await otherWorker.api.listTasks()).items;
  await otherWorker.api.acceptTask({path: {id: task.id}, body: {}});

  await phone.setOffline(false);
  await getButton(page, /couldn't be sent/).click();
  await expect(
    getVisibleText(page, 'Another worker has taken this task.'),
  ).toBeVisible();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Yes, discard').click();

  await expect(
    page.getByRole('heading', {name: 'Everything is sent'}),
  ).toBeVisible();
});

test('Directions hands the task position to the map app', async ({
  city,
  openPhone,
}) => {
  await city.assignReport(await city.addReport());
  const phone = await openPhone({session: city.worker, position: city.center});
  await openTask(phone.page, 'Garbage pile');

  await getButton(phone.page, 'Directions').click();

  expect(await phone.getOpenedLinks()).toEqual([
    `geo:${city.center.lat},${city.center.lon}`,
  ]);
});
