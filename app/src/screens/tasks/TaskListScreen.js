import {useTranslation} from 'react-i18next';
import {
  CachedList,
  EmptyState,
  PermissionNotice,
  Screen,
} from '../../components/base';
import {OutboxBanner} from '../../components/outbox/OutboxBanner';
import {ShiftBadge} from '../../components/shifts/ShiftBadge';
import {TaskRow} from '../../components/tasks/TaskRow';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useServerNow} from '../../hooks/useServerNow';
import {useTasks} from '../../hooks/useTasks';

/** The worker's own tasks, pinned above the open tasks of their zones. */
export function TaskListScreen() {
  const {t} = useTranslation('tasks');
  const {query, assigned, open} = useTasks();
  const nowMs = useServerNow();
  const isCompact = useIsCompact();
  const sections = [
    {key: 'assigned', title: t('assigned'), icon: 'pin', data: assigned},
    {key: 'open', title: t('open'), data: open},
  ].filter(section => section.data.length > 0);

  return (
    <Screen
      title={t('title')}
      headerRight={!isCompact && <ShiftBadge />}
      banner={<OutboxBanner />}
      isScrollable={false}
      isPadded={false}>
      <CachedList
        query={query}
        sections={sections}
        renderItem={({item}) => <TaskRow task={item} nowMs={nowMs} />}
        header={
          <>
            {isCompact && <ShiftBadge />}
            <PermissionNotice
              permission="location"
              title={t('locationDenied.title')}
              message={t('locationDenied.message')}
            />
          </>
        }
        empty={
          <EmptyState
            icon="sparkles"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              icon: 'refresh-cw',
              variant: 'secondary',
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        }
      />
    </Screen>
  );
}
