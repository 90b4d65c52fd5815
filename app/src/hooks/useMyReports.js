import {useMemo} from 'react';
import {
  reportFilterStatuses,
  reportsApi,
  useListMyReportsInfiniteQuery,
} from '../store/reportsApi';
import {getPageItems} from '../store/serverApi';
import {mergeReports} from '../utils/reports';
import {useDevice} from './useDevice';
import {useOutboxItems} from './useOutboxItems';

/**
 * Returns the user's `reports` for a key of `reportFilterStatuses`, with the
 * unsent ones first, and their `query`. A filter that has never been loaded
 * uses the cache of the unfiltered list, so that it works offline.
 */
export function useMyReports(filter = 'all') {
  const {files} = useDevice();
  const outboxItems = useOutboxItems();
  const query = useListMyReportsInfiniteQuery(filter);
  const {currentData: unfilteredData} =
    reportsApi.endpoints.listMyReports.useInfiniteQueryState('all');
  const data = query.currentData ?? unfilteredData;

  const reports = useMemo(() => {
    const statuses = reportFilterStatuses[filter];
    return mergeReports(getPageItems(data), outboxItems, files).filter(
      report =>
        !statuses ||
        statuses.includes(report.outboxItem ? 'submitted' : report.status),
    );
  }, [data, files, filter, outboxItems]);

  return {query, reports};
}
