const maxPageSize = 200;

/**
 * Follows `nextCursor` until the list ends or holds `maxItemCount` items.
 *
 * @param {(request: object) => Promise<{items: object[], nextCursor: ?string}>} listOperation
 * @param {{query?: object, signal?: AbortSignal, maxItemCount: number}} options
 */
export async function fetchAllItems(
  listOperation,
  {query, signal, maxItemCount},
) {
  const items = [];
  let cursor;
  do {
    const page = await listOperation({
      query: {...query, cursor, limit: maxPageSize},
      signal,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < maxItemCount);
  return items.slice(0, maxItemCount);
}
