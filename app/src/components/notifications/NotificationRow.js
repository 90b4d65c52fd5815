import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {describeNotification} from '../../services/notifications';
import {findLinkRoute} from '../../utils/links';
import {Card, Column, Icon, IconTile, Row, Text} from '../base';

const defaultIcon = {name: 'bell'};
const kindIcons = {
  report_assigned: {name: 'user-check', color: 'info'},
  report_in_progress: {name: 'loader', color: 'warning'},
  report_resolved: {name: 'circle-check', color: 'textAccent'},
  report_rejected: {name: 'circle-x', color: 'textDanger'},
  report_reopened: {name: 'rotate-ccw', color: 'warning'},
  report_withdrawn: {name: 'undo-2', color: 'textSecondary'},
  report_merged: {name: 'users', color: 'info'},
  report_escalated: {name: 'clock-alert', color: 'textDanger'},
  task_assigned: {name: 'clipboard-list', color: 'textAccent'},
  task_cancelled: {name: 'ban', color: 'textSecondary'},
  task_released: {name: 'clock-alert', color: 'warning'},
  alert_acknowledged: {name: 'siren', color: 'textAccent'},
  alert_escalated: {name: 'siren', color: 'textDanger'},
  facility_dirty: {name: 'toilet', color: 'textDanger'},
};

/** One notification; it opens what it is about. */
export function NotificationRow({notification}) {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const {formatAge} = useFormat();
  const KindIcon = useIsCompact() ? Icon : IconTile;
  const {title, body, url} = describeNotification(notification, t);
  const route = findLinkRoute(url);
  const isUnread = !notification.readAt;
  const age = formatAge(notification.createdAt);
  const openItem =
    route.params && (() => navigation.navigate(route.name, route.params));

  return (
    <Card
      tone={isUnread ? 'selected' : 'default'}
      padding="md"
      onPress={openItem}>
      <Row gap="md" align="flex-start">
        <KindIcon {...(kindIcons[notification.kind] ?? defaultIcon)} />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{body}</Text>
          <Text
            variant="caption"
            color={isUnread ? 'textAccent' : 'textSecondary'}>
            {isUnread ? `${t('unread')} · ${age}` : age}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
