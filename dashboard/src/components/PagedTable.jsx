import {ChevronLeft, ChevronRight} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters';
import {IconButton} from './Button';
import {DataTable} from './DataTable';
import {ErrorState} from './EmptyState';
import {Card, MutedText} from './Layout';
import styles from './PagedTable.module.css';

/** The visible range and the page buttons of a loaded usePagedQuery. */
export function Pagination({pages}) {
  const {t} = useTranslation();
  const {formatCount, formatNumber} = useFormatters();
  const {items, totalCount, isTotalCountCapped} = pages.query.data;
  const range = {
    first: formatNumber(pages.offset + Math.min(items.length, 1)),
    last: formatNumber(pages.offset + items.length),
  };
  return (
    <div className={styles.pagination}>
      <MutedText role="status">
        {totalCount === undefined
          ? t('pagination.range', range)
          : t('pagination.rangeOfTotal', {
              ...range,
              total: formatCount(totalCount, isTotalCountCapped),
            })}
      </MutedText>
      <IconButton
        icon={ChevronLeft}
        label={t('pagination.previous')}
        disabled={!pages.hasPreviousPage}
        onClick={pages.showPreviousPage}
      />
      <IconButton
        icon={ChevronRight}
        label={t('pagination.next')}
        disabled={!pages.hasNextPage}
        onClick={pages.showNextPage}
      />
    </div>
  );
}

/**
 * A DataTable over the result of usePagedQuery, with its error state and its
 * page buttons. `rows` replaces the rows of the loaded page.
 */
export function PagedTable({pages, rows, ...tableProps}) {
  const {data, error, refetch} = pages.query;
  if (error && !data) {
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }
  const hasTotal = data?.totalCount > 0;
const hasFooter = data && (hasTotal || pages.hasPreviousPage || pages.hasNextPage);
  return (
    <DataTable
      key={pages.offset}
      rows={rows ?? data?.items}
      footer={hasFooter && <Pagination pages={pages} />}
      {...tableProps}
    />
  );
}
