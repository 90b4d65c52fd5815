import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CachedList,
  EmptyState,
  PermissionNotice,
  Screen,
} from '../../components/base';
import {NotificationRow} from '../../components/notifications/NotificationRow';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../store/notificationsApi';
import {getPageItems} from '../../store/serverApi';

function renderNotification({item}) {
  return <NotificationRow notification={item} />;
}

/** The user's notifications. Each loaded page is marked as read. */
export function NotificationsScreen() {
  const {t} = useTranslation('notifications');
  const query = useListNotificationsInfiniteQuery();
  const [markRead] = useMarkNotificationsReadMutation();
  const lastPage = query.data?.pages.at(-1);

  useEffect(() => {
    const unreadIds = (lastPage?.items ?? [])
      .filter(item => !item.readAt)
      .map(item => item.id);
    if (unreadIds.length > 0) {
      markRead(unreadIds);
    }
  }, [lastPage, markRead]);

  return (
    <Screen title={t('title')} isScrollable={false} isPadded={false}>
      <CachedList
        query={query}
        items={getPageItems(query.data)}
        renderItem={renderNotification}
        header={
          <PermissionNotice
            permission="notifications"
            title={t('deniedTitle')}
            message={t('deniedMessage')}
          />
        }
        empty={
          <EmptyState
            icon="bell"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
