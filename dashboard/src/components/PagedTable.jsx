import {ChevronLeft, ChevronRight} from 'lucide-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters';
import {usePageTitle} from '../hooks/usePageTitle';
import {IconButton} from './Button';
import {DataTable} from './DataTable';
import {ErrorState} from './EmptyState';
import {Card, MutedText} from './Layout';
import styles from './PagedTable.module.css';

function PageRange({offset, page: {items, totalCount, isTotalCountCapped}}) {
  const {t} = useTranslation();
  const {formatCount, formatNumber} = useFormatters();
  const range = {
    first: formatNumber(offset + Math.min(items.length, 1)),
    last: formatNumber(offset + items.length),
  };
  return totalCount === undefined
    ? t('pagination.range', range)
    : t('pagination.rangeOfTotal', {
        ...range,
        total: formatCount(totalCount, isTotalCountCapped),
      });
}

/** The visible range and the page buttons of a usePagedQuery. */
export function Pagination({pages}) {
  const {t} = useTranslation();
  const {data} = pages.query;

  return (
    <div className={styles.pagination}>
      <MutedText role="status">
        {data && <PageRange offset={pages.offset} page={data} />}
      </MutedText>
      <IconButton
        icon={ChevronLeft}
        label={t('pagination.previous')}
        isInactive={!pages.hasPreviousPage}
        onClick={pages.showPreviousPage}
      />
      <IconButton
        icon={ChevronRight}
        label={t('pagination.next')}
        isInactive={!pages.hasNextPage}
        onClick={pages.showNextPage}
      />
    </div>
  );
}

/**
 * A DataTable over the result of usePagedQuery, with its error state and its
 * page buttons. `rows` replaces the rows of the loaded page, and `label` the
 * page's title as the table's name.
 */
export function PagedTable({pages, rows, ...tableProps}) {
  const pageTitle = usePageTitle();
  const {data, error, refetch} = pages.query;
  const visibleRows = rows ?? data?.items;
  const {hasPreviousPage, hasNextPage, showPreviousPage} = pages;
  const isPastLastPage = hasPreviousPage && visibleRows?.length === 0;
  useEffect(() => {
    if (isPastLastPage) {
      showPreviousPage();
    }
  }, [isPastLastPage, showPreviousPage]);

  if (error && !data) {
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }
  // The buttons stay while a page loads, so that the pressed one keeps the focus.
  const hasFooter = data
    ? data.totalCount > 0 || hasPreviousPage || hasNextPage
    : Boolean(showPreviousPage);
  return (
    <DataTable
      label={pageTitle}
      scrollKey={pages.offset}
      rows={visibleRows}
      footer={hasFooter && <Pagination pages={pages} />}
      {...tableProps}
    />
  );
}
