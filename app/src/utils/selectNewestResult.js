/**
 * Returns the RTK `query` of one row, with `listedRow` as its data if the list
 * that holds it was fetched later, at `listedAtMs`.
 */
export function selectNewestResult(query, listedRow, listedAtMs) {
  if (!listedRow || query.fulfilledTimeStamp >= listedAtMs) {
    return query;
  }
  return {...query, currentData: listedRow, fulfilledTimeStamp: listedAtMs};
}
