import {useQueries} from '@tanstack/react-query';

import {useApi} from '../../hooks/useApi';
import {useStableRows} from '../../hooks/useStableRows';

/**
 * The rows of the complaints table, which keep their positions while
 * `isFrozen`. A row that has left the list meanwhile is loaded by itself, so
 * that it shows its current status and actions.
 *
 * @param {ReturnType<typeof import('../../hooks/usePagedQuery').usePagedQuery>} pages
 * @param {boolean} isFrozen
 */
export function useComplaintRows(pages, isFrozen) {
  const api = useApi();
  const {rows, removedIds, newCount, showLatest} = useStableRows(
    pages.query.data?.items,
    {listKey: pages.pageKey, isFrozen},
  );

  const removedReports = useQueries({
    queries: removedIds.map(id => ({
      queryKey: ['getReport', {path: {id}}],
      queryFn: ({signal}) => api.getReport({path: {id}, signal}),
    })),
  });

  // Rows move up from the next page as others leave, and the cursor is past them.
  const lastId = pages.query.data?.items.at(-1)?.id;
  const hasUnseenLastRow =
    Boolean(lastId) && !rows.some(row => row.id === lastId);

  return {
    pages: hasUnseenLastRow
      ? {...pages, hasNextPage: true, showNextPage: showLatest}
      : pages,
    rows: rows?.map(
      row => removedReports[removedIds.indexOf(row.id)]?.data ?? row,
    ),
    newCount,
    isOutdated: newCount > 0 || removedIds.length > 0,
    showLatest,
  };
}
