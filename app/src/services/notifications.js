import {refreshQueries} from '../store/refreshQueries';
import {linkPrefix} from '../utils/links';

function getNotificationPath({kind, params}) {
  if (kind.startsWith('task_')) {
    return `tasks/${params.taskId}`;
  }
  // Staff get escalations about other people's reports and alerts, which only the dashboard opens.
  if (kind.endsWith('_escalated')) {
    return 'notifications';
  }
  if (params.reportId) {
    return `reports/${params.reportId}`;
  }
  if (params.facilityId) {
    return `facilities/${params.facilityId}`;
  }
  return params.alertId ? `alerts/${params.alertId}` : 'notifications';
}

/**
 * Translates a server notification. A kind from a newer server gets general text.
 * @param {import('@saaf/api-client').Schemas['Notification']} notification
 * @returns {{title: string, body: string, url: string}} `url` is the deep link that it opens.
 */
export function describeNotification(notification, t) {
  const {kind, params} = notification;
  const replace = {
    ...params,
    category: params.category && t(`common:categories.${params.category}`),
  };
  const translatePart = part =>
    t(
      [
        `notifications:kinds.${kind}.${part}`,
        `notifications:unknownKind.${part}`,
      ],
      {replace},
    );

  return {
    title: translatePart('title'),
    body: translatePart('body'),
    url: linkPrefix + getNotificationPath(notification),
  };
}

/** Refreshes the cached data that `notification` may concern, and shows it. */
export function receiveNotification(notification, {device, store, i18n}) {
  store.dispatch(refreshQueries(['Report', 'Task', 'Notification', 'Alert']));
  return device.notifications.show({
    id: notification.id,
    channel: {id: 'updates', name: i18n.t('notifications:channelName')},
    ...describeNotification(notification, i18n.t),
  });
}
