import {getButton, getVisibleText, openTab} from '../support/appFlows';
import {
  addCollectionSlot,
  listScheduleDays,
  setHomeArea,
} from '../support/cityServices';
import {expect, test} from '../support/fixtures';

const tuesday = 2;
const getReminderTimeMs = day => Date.parse(`${day.date}T19:00:00+05:30`);

/** Adds a slot on Tuesday at 05:00, and returns the Monday, Tuesday and Wednesday of a coming week. */
async function addTuesdaySlot(city) {
  await addCollectionSlot(city, {weekday: tuesday, startTime: '05:00'});
  const days = await listScheduleDays(city);
  const index = days.findIndex(
    (day, dayIndex) => dayIndex >= 2 && day.weekday === tuesday,
  );
  return days.slice(index - 1, index + 2);
}

async function openSchedule({city, openPhone}) {
  const session = await setHomeArea(city, {
    remindersEnabled: true,
    reminderHour: 19,
  });
  const phone = await openPhone({session, position: city.center});
  await openTab(phone.page, 'Schedule');
  await expect.poll(() => phone.getScheduledNotifications()).not.toEqual([]);
  const reminders = await phone.getScheduledNotifications();
  return {
    page: phone.page,
    reminderTimesMs: reminders.map(reminder => reminder.fireAtMs),
  };
}

test('choosing the nearest area shows its next collection on Home', async ({
  city,
  openPhone,
}) => {
  const [, tomorrow] = await listScheduleDays(city);
  await addCollectionSlot(city, {weekday: tomorrow.weekday});
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });

  await getButton(page, /^Choose your area/).click();
  await getButton(page, /Nearest to you/).click();

  await expect(getVisibleText(page, 'Tomorrow, 7:00 am')).toBeVisible();
});

test('on a phone in Los Angeles, a Tuesday 05:00 slot is on Tuesday, with one reminder on Monday', async ({
  city,
  openPhone,
}) => {
  const [monday, slotDay] = await addTuesdaySlot(city);

  const {page, reminderTimesMs} = await openSchedule({city, openPhone});

  await expect(
    page.getByRole('heading', {
      name: `Tuesday, ${Number(slotDay.date.slice(-2))} `,
    }),
  ).toBeVisible();
  expect(
    reminderTimesMs.filter(timeMs => timeMs === getReminderTimeMs(monday)),
  ).toHaveLength(1);
});

test('a Tuesday moved to Wednesday moves its reminder', async ({
  city,
  openPhone,
}) => {
  const [monday, holiday, wednesday] = await addTuesdaySlot(city);
  await city.admin.api.createScheduleChange({
    body: {
      areaId: city.area.id,
      date: holiday.date,
      movedTo: wednesday.date,
      reason: 'Festival',
    },
  });

  const {page, reminderTimesMs} = await openSchedule({city, openPhone});

  await expect(page.getByText(/^Moved from .* · Festival$/)).toBeVisible();
  expect(reminderTimesMs).toContain(getReminderTimeMs(holiday));
  expect(reminderTimesMs).not.toContain(getReminderTimeMs(monday));
});
