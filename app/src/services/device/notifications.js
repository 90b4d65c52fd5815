import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {colors} from '@saaf/design-tokens';
import {createLock} from '../createLock';

/** Notifee throws if the trigger time has passed when it validates it. */
const minScheduleLeadMs = 1000;

const canSchedule = fireAtMs => fireAtMs > Date.now() + minScheduleLeadMs;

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

/**
 * Cancels every trigger, except one of `notifications` that is due: an inexact
 * alarm fires late, and a trigger in the past cannot be created again.
 */
async function cancelReplaceableTriggers(notifications) {
  const plannedIds = new Set(notifications.map(({id}) => id));
  const isAboutToFire = ({notification, trigger}) =>
    plannedIds.has(notification.id) && !canSchedule(trigger.timestamp);
  const ids = (await notifee.getTriggerNotifications())
    .filter(scheduled => !isAboutToFire(scheduled))
    .map(({notification}) => notification.id);
  if (ids.length > 0) {
    await notifee.cancelTriggerNotifications(ids);
  }
}

async function replaceSchedule(notifications) {
  await cancelReplaceableTriggers(notifications);
  for (const notification of notifications) {
    const content = await buildNotification(notification);
    if (canSchedule(notification.fireAtMs)) {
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
  // Overlapping changes would interleave their cancellations and additions.
  const runExclusive = createLock();

  return {
    async show(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    replaceSchedule: notifications =>
      runExclusive(() => replaceSchedule(notifications)),
    cancelAll: () => runExclusive(() => notifee.cancelAllNotifications()),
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
