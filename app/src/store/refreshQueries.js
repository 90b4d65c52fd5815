import {serverApi} from './serverApi';

/**
 * Refetches the queries that a mounted screen shows: those that provide one of `tags`, or all.
 * Use it in place of RTK Query's `invalidateTags` and `refetchOnFocus`, which delete the entries
 * that have no subscriber, and with them what the user could read offline.
 */
export function refreshQueries(tags) {
  return (dispatch, getState) => {
    const {queries, subscriptions} = getState().serverApi;
    const cacheKeys = tags
      ? serverApi.util
          .selectInvalidatedBy(getState(), tags)
          .map(query => query.queryCacheKey)
      : Object.keys(queries);

    async function refetchQuery(cacheKey) {
      const {endpointName, originalArgs} = queries[cacheKey];
      // A request in flight may predate the change, and would suppress the refetch.
      await dispatch(
        serverApi.util.getRunningQueryThunk(endpointName, originalArgs),
      );
      await dispatch(
        serverApi.endpoints[endpointName].initiate(originalArgs, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }

    return Promise.all(
      cacheKeys
        .filter(
          cacheKey => Object.keys(subscriptions[cacheKey] ?? {}).length > 0,
        )
        .map(refetchQuery),
    );
  };
}
