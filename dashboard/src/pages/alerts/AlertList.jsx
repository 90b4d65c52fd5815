import {ShieldCheck} from 'lucide-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Card, Stack} from '../../components/Layout';
import {Pagination} from '../../components/PagedTable';
import {QueryResult} from '../../components/QueryResult';
import {Skeleton} from '../../components/Skeleton';
import {useIsInUse} from '../../hooks/useIsInUse';
import {useStableRows} from '../../hooks/useStableRows';
import {AlertCard} from './AlertCard';
import styles from './Alerts.module.css';

/**
 * The alerts of `tab`; open ones with the longest wait first. While the list is
 * in use no card moves, so a click cannot acknowledge another caller's alert.
 */
export function AlertList({pages, tab, selectedId, onSelect}) {
  const {t} = useTranslation('alerts');
  const isOpenTab = tab === 'open';
  const items = pages.query.data?.items;
  const orderedItems = useMemo(
    () => (isOpenTab ? items?.toReversed() : items),
    [isOpenTab, items],
  );
  const [isInUse, inUseHandlers] = useIsInUse();
  const {rows: alerts, removedIds} = useStableRows(orderedItems, {
    listKey: pages.pageKey,
    // On a full page, an alert can also leave by moving to the next page.
    isFrozen: isOpenTab && isInUse && !pages.hasNextPage,
    appendsNewRows: true,
  });

  const renderAlerts = () =>
    alerts.length > 0 ? (
      alerts.map(alert => (
        <AlertCard
          key={alert.id}
          alert={alert}
          isSelected={alert.id === selectedId}
          isJustAcknowledged={removedIds.includes(alert.id)}
          onToggle={() => onSelect(alert.id === selectedId ? null : alert.id)}
        />
      ))
    ) : (
      <Card>
        <EmptyState
          icon={ShieldCheck}
          title={t(`empty.${tab}.title`)}
          description={t(`empty.${tab}.description`)}
        />
      </Card>
    );

  return (
    <Stack gap={12} className={styles.list} {...inUseHandlers}>
      <QueryResult
        query={pages.query}
        skeleton={<Skeleton height={200} count={2} />}>
        {renderAlerts}
      </QueryResult>
      {(pages.hasNextPage || pages.hasPreviousPage) && (
        <Pagination pages={pages} />
      )}
    </Stack>
  );
}
