import {useQuery} from '@tanstack/react-query';

import {fetchAllItems} from '../services/fetchAllItems';
import {getBounds} from '../utils/geometry';
import {useApi, useApiQuery} from './useApi';

const maxAreaLabelCount = 2000;
const noItems = [];
const noOutlines = {type: 'FeatureCollection', features: []};
const referenceDataOptions = {
  staleTime: 10 * 60 * 1000,
  meta: {isReferenceData: true},
};

/** Returns the user's zones without their polygons; none while they load. */
export function useZones() {
  const zones = useApiQuery(
    'listZones',
    {},
    {staleTime: referenceDataOptions.staleTime},
  );
  return zones.data?.items ?? noItems;
}

/** Returns the user's zones as options for Select and MultiSelect. */
export function useZoneOptions() {
  return useZones().map(zone => ({value: zone.id, label: zone.name}));
}

/** Returns the user's zones as GeoJSON features with `id` and `name`, and their query. */
export function useZoneOutlines() {
  const query = useApiQuery('listZoneOutlines', {}, referenceDataOptions);
  return {outlines: query.data ?? noOutlines, query};
}

/** Returns the areas that maps label. */
export function useAreas() {
  const api = useApi();
  const areas = useQuery({
    queryKey: ['listAreas', 'labels'],
    queryFn: ({signal}) =>
      fetchAllItems(api.listAreas, {signal, maxItemCount: maxAreaLabelCount}),
    ...referenceDataOptions,
  });
  return areas.data ?? noItems;
}

/** Returns the bounds of the user's zones and of `points`, which may lie outside them. */
export function useCityBounds(points) {
  return getBounds([
    ...useZones().flatMap(({bounds}) => [bounds.slice(0, 2), bounds.slice(2)]),
    ...points.map(({lat, lon}) => [lon, lat]),
  ]);
}
