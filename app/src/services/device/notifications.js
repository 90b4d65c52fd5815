import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {colors} from '@saaf/design-tokens';

/** Notifee throws if the trigger time has passed when it validates it. */
const minScheduleLeadMs = 1000;

async function buildNotification({id, channel, title, body, url}) {
  // Creating an existing channel updates its name to the current language.
  await notifee.createChannel({...channel, importance: AndroidImportance.HIGH});
  return {
    id,
    title,
    body,
    data: {url},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.default.accent,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function replaceSchedule(notifications) {
  await notifee.cancelTriggerNotifications();
  for (const notification of notifications) {
    const content = await buildNotification(notification);
    if (notification.fireAtMs > Date.now() + minScheduleLeadMs) {
      await notifee.createTriggerNotification(content, {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAtMs,
        // An inexact alarm fires in Doze too, and needs no exact-alarm
        // permission, which Android 14 denies by default.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }
  }
}

/** @returns {import('../deviceServices').NotificationService} */
export function createNotificationService() {
  let scheduling = Promise.resolve();

  /** Overlapping changes would interleave their cancellations and additions. */
  function enqueueChange(change) {
    scheduling = scheduling.then(change, change);
    return scheduling;
  }

  return {
    async show(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    replaceSchedule: notifications =>
      enqueueChange(() => replaceSchedule(notifications)),
    cancelAll: () => enqueueChange(() => notifee.cancelAllNotifications()),
  };
}

/** Calls `listener` with the URL of each tapped notification. Call it once. */
export function onNotificationTap(listener) {
  async function handleEvent({type, detail}) {
    const url = detail.notification?.data?.url;
    if (type === EventType.PRESS && url) {
      listener(url);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

/** Returns the URL of the notification whose tap launched the app, if any. */
export async function getInitialNotificationUrl() {
  const initial = await notifee.getInitialNotification();
  return initial?.notification.data?.url ?? null;
}
