import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {getPageItems} from '../store/serverApi';
import {sortByDistance} from '../utils/geo';

// Four decimals are about 11 m, so that GPS jitter does not make a new request.
const roundDegrees = degrees => Number(degrees.toFixed(4));

function selectLatestEntry(state, endpointName, filters) {
  const serializedFilters = JSON.stringify(filters);
  return Object.values(state.serverApi.queries)
    .filter(
      entry =>
        entry.endpointName === endpointName &&
        entry.data &&
        JSON.stringify(entry.originalArgs.filters) === serializedFilters,
    )
    .sort(
      (first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp,
    )[0];
}

/**
 * Runs an infinite query whose argument is `{filters, origin}`. Until the server answers for this
 * `position`, the latest result from any other position stands in, so the list works offline.
 * @returns {{query: object, items: object[]}} With a `position`, `items` are nearest first and have `distanceMeters`.
 */
export function useNearbyQuery(endpoint, filters, position) {
  const origin = position && {
    lat: roundDegrees(position.lat),
    lon: roundDegrees(position.lon),
  };
  const query = endpoint.useInfiniteQuery({filters, origin});
  const latestEntry = useSelector(state =>
    selectLatestEntry(state, endpoint.name, filters),
  );
  const currentData = query.currentData ?? latestEntry?.data;
  const fulfilledTimeStamp =
    query.fulfilledTimeStamp ?? latestEntry?.fulfilledTimeStamp;

  const items = useMemo(() => {
    const pageItems = getPageItems(currentData);
    return position
      ? sortByDistance(pageItems, position)
      : pageItems.map(({distanceMeters, ...item}) => item);
  }, [currentData, position]);

  return {query: {...query, currentData, fulfilledTimeStamp}, items};
}
