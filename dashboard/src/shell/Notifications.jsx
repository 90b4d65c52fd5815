import clsx from 'clsx';
import {
  Bell,
  BellOff,
  ClockAlert,
  Inbox,
  Siren,
  TriangleAlert,
} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {Button, IconButton} from '../components/Button';
import {CleaningTaskButton} from '../components/CleaningTaskButton';
import {EmptyState} from '../components/EmptyState';
import {MutedText, Row} from '../components/Layout';
import {Popover} from '../components/Popover';
import {QueryResult} from '../components/QueryResult';
import {TimeAgo} from '../components/TimeAgo';
import {useToast} from '../components/Toasts';
import {useApiMutation, useApiQuery} from '../hooks/useApi';
import styles from './Notifications.module.css';

const maxShownCount = 99;
const iconByKind = {
  report_escalated: ClockAlert,
  alert_escalated: Siren,
  facility_dirty: TriangleAlert,
};

function getTargetPath({reportId, alertId}) {
  if (reportId) {
    return `/complaints?report=${reportId}`;
  }
  return alertId ? '/alerts' : '/facilities?status=dirty';
}

function NotificationItem({notification, onOpen}) {
  const {t} = useTranslation('notifications');
  const {kind, params, createdAt, readAt} = notification;
  const Icon = iconByKind[kind] ?? Inbox;
  return (
    <li className={clsx(styles.item, !readAt && styles.unread)}>
      <Icon size={18} />
      <div className={styles.text}>
        <Link to={getTargetPath(params)} onClick={onOpen}>
          {t([`kind.${kind}`, 'kind.other'], {
            context: params.reason,
            replace: {...params, category: t(`category.${params.category}`)},
          })}
        </Link>
        <MutedText isSmall>
          <TimeAgo instant={createdAt} />
        </MutedText>
        {kind === 'facility_dirty' && (
          <CleaningTaskButton
            facilityId={params.facilityId}
            reportId={params.reportId}
          />
        )}
      </div>
      {!readAt && (
        <span role="img" aria-label={t('unread')} className={styles.dot} />
      )}
    </li>
  );
}

/** The bell, which opens the user's latest notifications. */
export function Notifications() {
  const {t} = useTranslation('notifications');
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const notifications = useApiQuery('listNotifications');
  const markRead = useApiMutation('markNotificationsRead', {
    onError: toast.showError,
  });
  const unreadCount = notifications.data?.unreadCount ?? 0;

  function openNotification({id}) {
    markRead.mutate({body: {ids: [id]}});
    setIsOpen(false);
  }

  const renderList = ({items}) =>
    items.length > 0 ? (
      <ul className={styles.list}>
        {items.map(item => (
          <NotificationItem
            key={item.id}
            notification={item}
            onOpen={() => openNotification(item)}
          />
        ))}
      </ul>
    ) : (
      <EmptyState
        icon={BellOff}
        title={t('emptyTitle')}
        description={t('emptyDescription')}
      />
    );

  return (
    <Popover
      label={t('title')}
      open={isOpen}
      onOpenChange={setIsOpen}
      className={styles.panel}
      trigger={
        <IconButton
          icon={Bell}
          label={
            unreadCount > 0
              ? t('unreadCount', {count: unreadCount})
              : t('title')
          }
          data-count={Math.min(unreadCount, maxShownCount) || undefined}
          className={styles.bell}
        />
      }>
      <Row isSpread className={styles.header}>
        <h2>{t('title')}</h2>
        {unreadCount > 0 && (
          <Button variant="text" onClick={() => markRead.mutate({body: {}})}>
            {t('markAllRead')}
          </Button>
        )}
      </Row>
      <QueryResult query={notifications}>{renderList}</QueryResult>
    </Popover>
  );
}
