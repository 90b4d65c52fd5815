import notifee, {AlarmType} from '@notifee/react-native';
import {createNotificationService} from '../notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifications = createNotificationService();
const notification = {
  id: 'reminder-1',
  channel: {id: 'reminders', name: 'Reminders'},
  title: 'Collection tomorrow',
  body: 'Wet waste at 7:00',
  url: 'saaf://schedule',
};
const createReminder = delayMs => ({
  ...notification,
  fireAtMs: Date.now() + delayMs,
});

let triggersById;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  triggersById = new Map();
  notifee.createTriggerNotification.mockImplementation(
    async (content, trigger) =>
      triggersById.set(content.id, {notification: content, trigger}),
  );
  notifee.getTriggerNotifications.mockImplementation(async () => [
    ...triggersById.values(),
  ]);
  notifee.cancelTriggerNotifications.mockImplementation(
    async (ids = [...triggersById.keys()]) =>
      ids.forEach(id => triggersById.delete(id)),
  );
});

test('a tap on a shown notification opens the app with its URL', async () => {
  await notifications.show(notification);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    data: {url: 'saaf://schedule'},
    android: {pressAction: {id: 'default'}},
  });
});

test('the Android channel is created with its translated name', async () => {
  await notifications.show(notification);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject(
    notification.channel,
  );
});

test('a reminder needs no exact-alarm permission', async () => {
  const reminder = createReminder(60_000);

  await notifications.replaceSchedule([reminder]);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: reminder.fireAtMs,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a reminder in the past is skipped', async () => {
  await notifications.replaceSchedule([createReminder(-1)]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('of two overlapping replacements the later one wins', async () => {
  await Promise.all([
    notifications.replaceSchedule([createReminder(60_000)]),
    notifications.replaceSchedule([]),
  ]);

  expect(triggersById.size).toBe(0);
});

describe('a due reminder that Android has not shown yet', () => {
  async function scheduleOverdueReminder() {
    const reminder = createReminder(60_000);
    await notifications.replaceSchedule([reminder]);
    jest.advanceTimersByTime(5 * 60_000);
    return reminder;
  }

  test('survives a rebuild of the same plan', async () => {
    const reminder = await scheduleOverdueReminder();

    await notifications.replaceSchedule([reminder]);

    expect([...triggersById.keys()]).toEqual([reminder.id]);
  });

  test('is cancelled when it leaves the plan', async () => {
    await scheduleOverdueReminder();

    await notifications.replaceSchedule([]);

    expect(triggersById.size).toBe(0);
  });
});
