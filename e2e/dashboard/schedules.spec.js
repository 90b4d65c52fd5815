import {addCollectionSlot, listScheduleDays} from '../support/cityServices';
import {expect, test} from '../support/dashboardFixtures';

async function openSchedules({city, openDashboard}, query = '', language) {
  return openDashboard(`/schedules?zoneId=${city.zone.id}${query}`, {
    token: city.admin.token,
    language,
  });
}

/** Adds a weekly slot on tomorrow's weekday, and returns the 14 days. */
async function addSlotForTomorrow(city) {
  const days = await listScheduleDays(city);
  await addCollectionSlot(city, {
    weekday: days[1].weekday,
    validFrom: days[0].date,
  });
  return days;
}

async function chooseArea({page}, name) {
  await page.getByRole('combobox', {name: 'Area', exact: true}).click();
  const picker = page.getByRole('dialog', {name: 'Area', exact: true});
  await picker.getByRole('searchbox').fill(name);
  await picker.getByRole('button', {name}).click();
}

async function startNewSlot(dashboard, city) {
  await dashboard.page
    .getByRole('button', {name: 'Add collection slot'})
    .click();
  await chooseArea(dashboard, city.area.name);
}

function save({dialog}) {
  return dialog.getByRole('button', {name: 'Save'}).click();
}

test('adds one slot for each chosen weekday', async ({city, openDashboard}) => {
  const dashboard = await openSchedules({city, openDashboard});
  await startNewSlot(dashboard, city);

  await dashboard.dialog.getByRole('checkbox', {name: 'Mon'}).check();
  await dashboard.dialog.getByRole('checkbox', {name: 'Sun'}).check();
  await dashboard.dialog.getByLabel('Time').fill('06:30');
  await save(dashboard);

  await expect(dashboard.getRow(city.area.name)).toHaveText([
    /Every Sunday6:30 am/,
    /Every Monday6:30 am/,
  ]);
});

test('adds a slot for certain weeks of the month', async ({
  city,
  openDashboard,
}) => {
  const dashboard = await openSchedules({city, openDashboard});
  await startNewSlot(dashboard, city);

  await dashboard.dialog.getByRole('checkbox', {name: 'Sat'}).check();
  await dashboard.dialog.getByLabel('Repeats').selectOption('nth_weekday');
  await dashboard.dialog.getByRole('checkbox', {name: '4th'}).check();
  await dashboard.dialog.getByRole('checkbox', {name: '2nd'}).check();
  await save(dashboard);

  await expect(
    dashboard.getRow('2nd and 4th Saturday of the month'),
  ).toBeVisible();
});

test('asks for at least one weekday', async ({city, openDashboard}) => {
  const dashboard = await openSchedules({city, openDashboard});
  await startNewSlot(dashboard, city);

  await save(dashboard);

  await expect(dashboard.dialog.getByRole('alert')).toHaveText(
    'Choose at least one.',
  );
});

test('changes a slot to every other week', async ({city, openDashboard}) => {
  await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard});

  await dashboard.page.getByRole('button', {name: /^Edit/}).click();
  await dashboard.dialog.getByLabel('Repeats').selectOption('every_other_week');
  await save(dashboard);

  await expect(dashboard.getRow('Every other')).toBeVisible();
});

test('shows an end date before the start beside its field', async ({
  city,
  openDashboard,
}) => {
  await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard});

  await dashboard.page.getByRole('button', {name: /^Edit/}).click();
  await dashboard.dialog.getByLabel('End date').fill('2020-01-01');
  await save(dashboard);

  await expect(
    dashboard.dialog.getByLabel('End date'),
  ).toHaveAccessibleDescription('This can’t be before the start.');
});

test('refuses a half-typed optional date', async ({city, openDashboard}) => {
  await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard});
  const endDate = dashboard.dialog.getByLabel('End date');

  await dashboard.page.getByRole('button', {name: /^Edit/}).click();
  await endDate.pressSequentially('03');
  await save(dashboard);

  await expect(endDate).toHaveAttribute('aria-invalid', 'true');
});

test('deletes a slot', async ({city, openDashboard}) => {
  await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard});

  await dashboard.page.getByRole('button', {name: /^Delete/}).click();
  await dashboard.dialog.getByRole('button', {name: 'Delete'}).click();

  await expect(dashboard.page.getByText('Nothing matches')).toBeVisible();
});

test('a holiday change moves only that week’s collection', async ({
  city,
  openDashboard,
}) => {
  const days = await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard}, '&tab=changes');

  await dashboard.page
    .getByRole('button', {name: 'Add holiday change'})
    .click();
  await dashboard.dialog.getByLabel('Reason').fill('Temple fair');
  await dashboard.dialog.getByLabel('Regular date').fill(days[1].date);
  await dashboard.dialog.getByLabel('Move to').fill(days[2].date);
  await dashboard.dialog.getByLabel('Applies to').selectOption('area');
  await chooseArea(dashboard, city.area.name);
  await save(dashboard);

  await expect(dashboard.getRow(city.area.name)).toContainText('Moved to');
  const actualDates = (await listScheduleDays(city))
    .filter(day => day.collections.length > 0)
    .map(day => day.date);
  expect(actualDates).toEqual([days[2].date, days[8].date]);
});

test('an area’s calendar links to its feed', async ({city, openDashboard}) => {
  await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard});

  await dashboard.page.getByRole('button', {name: /^Calendar of/}).click();

  await expect(dashboard.dialog.getByRole('listitem').nth(1)).toContainText(
    'Wet',
  );
  const feed = await fetch(
    await dashboard.dialog.getByLabel('Calendar link').inputValue(),
  );
  expect(await feed.text()).toContain('SUMMARY:Wet waste');
});

test('describes slots in Hindi', async ({city, openDashboard}) => {
  await addSlotForTomorrow(city);

  const dashboard = await openSchedules({city, openDashboard}, '', 'hi');

  await expect(dashboard.getRow(city.area.name)).toContainText(/हर .+वार/);
});

test('has no axe violations', async ({city, openDashboard}) => {
  await addSlotForTomorrow(city);
  const dashboard = await openSchedules({city, openDashboard});
  const {page, dialog} = dashboard;
  await dashboard.expectNoAxeViolations();

  await page.getByRole('button', {name: /^Calendar of/}).click();
  await dashboard.expectNoAxeViolations();
  await dialog.getByRole('button', {name: 'Done'}).click();

  await page.getByRole('button', {name: 'Add collection slot'}).click();
  await save(dashboard);
  await dashboard.expectNoAxeViolations();
  await page.getByRole('combobox', {name: 'Area', exact: true}).click();
  await dashboard.expectNoAxeViolations();

  await dashboard.open('/schedules?tab=changes');
  await page.getByRole('button', {name: 'Add holiday change'}).click();
  await dashboard.expectNoAxeViolations();
});
