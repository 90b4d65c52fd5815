import {enums} from '@saaf/api-client';

import {useReportFilter} from '../../hooks/useReportFilter';
import {useUrlParams} from '../../hooks/useUrlParams';

/** The queues in display order. */
export const queues = [...enums.ReportQueue, 'all'];

/**
 * The report filter with the Complaints page's own URL parameters: `search`,
 * `bbox` and `queue`.
 */
export function useComplaintFilter() {
  const reportFilter = useReportFilter();
  const [params, updateParams] = useUrlParams();
  const filter = {
    ...reportFilter.filter,
    search: params.get('search')?.trim() || undefined,
    bbox: params.get('bbox') ?? undefined,
  };

  // Someone who looks for a specific report does not know its queue.
  const isLookup = filter.search || filter.bbox || filter.status.length > 0;
  const defaultQueue = isLookup ? 'all' : 'needs_action';
  const clearedParams = Object.fromEntries(
    [...Object.keys(filter), 'period'].map(name => [name, null]),
  );

  return {
    ...reportFilter,
    filter,
    searchText: params.get('search') ?? '',
    queue: queues.find(name => name === params.get('queue')) ?? defaultQueue,
    isFiltered: Object.values(filter).some(value => value?.length > 0),
    clearFilter: () => updateParams(clearedParams),
  };
}
