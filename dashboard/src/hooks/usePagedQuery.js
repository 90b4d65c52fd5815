import {hashKey} from '@tanstack/react-query';
import {useState} from 'react';

import {useApiQuery} from './useApi';

const pageSize = 50;
const firstPage = {cursor: undefined, offset: 0};

/**
 * Loads one page of a keyset-paginated list operation. A change of `filter`
 * returns to the first page.
 *
 * @param {string} operationId
 * @param {object} [filter] Query parameters other than `cursor` and `limit`.
 * @param {object} [options] Passed to useQuery.
 */
export function usePagedQuery(operationId, filter = {}, options = {}) {
  const filterKey = hashKey([operationId, filter]);
  const [history, setHistory] = useState({filterKey, pages: [firstPage]});
  if (history.filterKey !== filterKey) {
    setHistory({filterKey, pages: [firstPage]});
  }
  const pages = history.filterKey === filterKey ? history.pages : [firstPage];
  const {cursor, offset} = pages.at(-1);
  const query = useApiQuery(
    operationId,
    {query: {...filter, cursor, limit: pageSize}},
    options,
  );

  return {
    query,
    offset,
    /** Differs for each combination of filter and page. */
    pageKey: `${filterKey}${cursor}`,
    hasPreviousPage: pages.length > 1,
    hasNextPage: Boolean(query.data?.nextCursor),
    showPreviousPage: () => setHistory({filterKey, pages: pages.slice(0, -1)}),
    showNextPage() {
      const {nextCursor, items} = query.data;
      const nextPage = {cursor: nextCursor, offset: offset + items.length};
      setHistory({filterKey, pages: [...pages, nextPage]});
    },
  };
}

/** Presents the query of an unpaginated list in the shape of usePagedQuery. */
export function toSinglePage(query) {
  return {query, offset: 0, hasPreviousPage: false, hasNextPage: false};
}
