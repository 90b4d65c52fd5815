// Android's AsyncStorage cannot read a value above 2 MB, and Indic text takes 3 bytes a character.
const maxCacheCharacterCount = 600_000;

/**
 * Returns the RTK Query entries to persist: those with data, most recently fetched first, as far
 * as they fit. An entry whose refresh is pending or has failed keeps its earlier data.
 */
export function limitCache(
  queries,
  maxCharacterCount = maxCacheCharacterCount,
) {
  const entries = Object.entries(queries)
    .filter(
      ([, query]) =>
        query.data !== undefined && (!query.error || query.error.isTransient),
    )
    .sort(
      ([, first], [, second]) =>
        second.fulfilledTimeStamp - first.fulfilledTimeStamp,
    );
  const persistedQueries = {};
  let characterCount = 0;

  for (const [cacheKey, {error, direction, ...query}] of entries) {
    const entryLength = JSON.stringify(query).length;
    if (characterCount + entryLength <= maxCharacterCount) {
      characterCount += entryLength;
      persistedQueries[cacheKey] = {...query, status: 'fulfilled'};
    }
  }
  return persistedQueries;
}
