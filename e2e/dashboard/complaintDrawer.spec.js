import {moveNorth} from '../support/city';
import {
  clickButton,
  expect,
  fillFields,
  test,
} from '../support/dashboardFixtures';
import {addVoiceReport} from '../support/voiceReport';

const getDrawerPath = report => `/complaints?report=${report.id}`;

async function startTask(city, report) {
  const path = {id: (await city.assignReport(report)).id};
  const beforePhotoUrl = await city.uploadPhoto(city.worker, 'before');
  await city.worker.api.startTask({
    path,
    body: {beforePhotoUrl, ...city.center},
  });
  return path;
}

test('the worker on shift is suggested, and one click assigns', async ({
  city,
  openAsSupervisor,
}) => {
  await city.addStaff('worker', 'Abdul Khan');
  await city.worker.api.startShift({body: moveNorth(city.center, 300)});
  const report = await city.addReport();
  const dashboard = await openAsSupervisor('/complaints');

  await clickButton(dashboard.getRow(report.reference), 'Assign');
  await expect(
    dashboard.dialog.getByRole('radio', {checked: true}),
  ).toHaveAccessibleName(
    'Lakshmi Devi Suggested On shift · 0 tasks · last seen 300 m away',
  );
  await clickButton(dashboard.dialog, 'Assign to Lakshmi Devi');

  await expect(dashboard.getRow(report.reference)).toContainText(
    'Lakshmi Devi',
  );
});

test('reassigning gives the task to another worker', async ({
  city,
  openAsSupervisor,
}) => {
  const otherWorker = await city.addStaff('worker', 'Abdul Khan');
  const report = await city.addReport();
  await city.assignReport(report);
  const {dialog} = await openAsSupervisor(getDrawerPath(report));

  await dialog.getByLabel('Abdul Khan').check();
  await clickButton(dialog, 'Assign to Abdul Khan');

  await expect(dialog.getByText('Reassigned to Abdul Khan')).toBeVisible();
  const {items} = await otherWorker.api.listTasks();
  expect(items.map(task => task.reportId)).toEqual([report.id]);
});

test('rejecting needs a reason', async ({city, openAsSupervisor}) => {
  const report = await city.addReport();
  const dashboard = await openAsSupervisor('/complaints');

  await clickButton(dashboard.getRow(report.reference), 'Reject');
  await clickButton(dashboard.dialog, 'Reject');

  await expect(
    dashboard.dialog.getByRole('textbox'),
  ).toHaveAccessibleDescription('Fill this in.');
});

test('a typed reason is not discarded without a question', async ({
  city,
  openAsSupervisor,
}) => {
  const report = await city.addReport();
  const dashboard = await openAsSupervisor('/complaints');
  await clickButton(dashboard.getRow(report.reference), 'Reject');
  await fillFields(dashboard.dialog, {Reason: 'Inside the railway yard'});

  await dashboard.page.keyboard.press('Escape');
  await clickButton(dashboard.dialog, 'Keep editing');

  await expect(dashboard.dialog.getByRole('textbox')).toHaveValue(
    'Inside the railway yard',
  );
});

test('a common reason keeps the typed text', async ({
  city,
  openAsSupervisor,
}) => {
  const {dialog} = await openAsSupervisor(
    getDrawerPath(await city.addReport()),
  );
  await clickButton(dialog, 'Reject');
  await fillFields(dialog, {Reason: 'Inside the railway yard'});

  await clickButton(dialog, 'On private property');

  await expect(dialog.getByRole('textbox')).toHaveValue(
    'On private property\nInside the railway yard',
  );
});

test('a rejection shows with its reason', async ({city, openAsSupervisor}) => {
  const {dialog} = await openAsSupervisor(
    getDrawerPath(await city.addReport()),
  );

  await clickButton(dialog, 'Reject');
  await fillFields(dialog, {Reason: 'Inside the railway yard'});
  await clickButton(dialog, 'Reject');

  await expect(
    dialog.getByText('Rejected: Inside the railway yard'),
  ).toBeVisible();
});

test('a click on the map corrects the pin', async ({
  city,
  openAsSupervisor,
}) => {
  const report = await city.addReport();
  const dashboard = await openAsSupervisor(getDrawerPath(report));
  await clickButton(dashboard.dialog, 'Correct pin');
  await dashboard.dialog.getByLabel('Map for choosing the location').waitFor();
  await dashboard.waitUntilLoaded();

  await dashboard.dialog
    .getByLabel('Map for choosing the location')
    .click({position: {x: 250, y: 60}});
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.dialog.getByText('Pin corrected')).toBeVisible();
  const actual = await city.supervisor.api.getReport({path: {id: report.id}});
  expect(actual.lat).toBeGreaterThan(report.lat);
});

test('a pin outside every zone is refused, and the input is kept', async ({
  city,
  openAsSupervisor,
}) => {
  const {dialog} = await openAsSupervisor(
    getDrawerPath(await city.addReport()),
  );

  await clickButton(dialog, 'Correct pin');
  await fillFields(dialog, {Latitude: 5});
  await clickButton(dialog, 'Save');

  await expect(dialog.getByRole('alert')).toContainText(
    'This location isn’t covered yet',
  );
  await expect(dialog.getByLabel('Latitude')).toHaveValue('5');
});

test('a blocked complaint shows the worker’s reason', async ({
  city,
  openAsSupervisor,
}) => {
  const report = await city.addReport();
  const path = await startTask(city, report);
  await city.worker.api.blockTask({path, body: {reason: 'needs_equipment'}});
  const dashboard = await openAsSupervisor('/complaints?queue=blocked');

  await clickButton(dashboard.getRow(report.reference), 'Reassign');

  await expect(
    dashboard.dialog.getByText('Blocked: Needs equipment'),
  ).toBeVisible();
});

test('a resolved complaint shows its before and after photos', async ({
  city,
  openAsSupervisor,
}) => {
  const report = await city.addReport();
  await city.resolveReport(report);
  const dashboard = await openAsSupervisor(getDrawerPath(report));
  await expect(dashboard.dialog.getByRole('figure')).toHaveText([
    'Before',
    'After',
  ]);

  await clickButton(dashboard.dialog, 'After');

  await expect(
    dashboard.dialog.getByRole('img', {name: 'After'}),
  ).toBeVisible();
});

test('a distant after-photo waits in Review until it is checked', async ({
  city,
  openAsSupervisor,
}) => {
  const report = await city.addReport();
  const path = await startTask(city, report);
  const afterPhotoUrl = await city.uploadPhoto(city.worker, 'after');
  await city.worker.api.completeTask({
    path,
    body: {afterPhotoUrl, ...moveNorth(city.center, 500)},
  });
  const dashboard = await openAsSupervisor('/complaints?queue=review');

  await clickButton(dashboard.getRow(report.reference), 'Review');
  await expect(
    dashboard.dialog.getByText('taken 500 m from the complaint'),
  ).toBeVisible();
  await clickButton(dashboard.dialog, 'Mark as reviewed');

  await expect(
    dashboard.page.getByRole('button', {name: 'Review 0'}),
  ).toBeVisible();
});

test('a nearby duplicate merges into the open complaint', async ({
  city,
  openAsSupervisor,
}) => {
  const report = await city.addReport();
  const duplicate = await city.addReport(
    moveNorth(city.center, 20),
    await city.addCitizen(),
  );
  const {dialog} = await openAsSupervisor(getDrawerPath(report));

  await dialog.getByLabel(duplicate.reference).check();
  await clickButton(dialog, 'Merge into this one');
  await clickButton(dialog, 'Merge');

  await expect(dialog.getByText('1 more person is affected')).toBeVisible();
});

test('a voice note plays', async ({city, openAsSupervisor}) => {
  const report = await addVoiceReport(city);
  const dashboard = await openAsSupervisor(getDrawerPath(report));

  await clickButton(dashboard.dialog, 'Play voice note');

  await expect(dashboard.dialog.getByRole('slider')).not.toHaveValue('0');
});

test('markup in a description stays text', async ({city, openAsSupervisor}) => {
  const description = '<b>Drain</b> {{name}} $t(appName) नाली';
  const report = await city.addReport({description});

  const {dialog} = await openAsSupervisor(getDrawerPath(report));

  await expect(dialog.getByText(description, {exact: true})).toBeVisible();
});
