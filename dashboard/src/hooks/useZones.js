import {useQuery} from '@tanstack/react-query';

import {fetchAllItems} from '../services/fetchAllItems';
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

/** Returns the user's zones as GeoJSON features with `id` and `name`. */
export function useZoneOutlines() {
  const outlines = useApiQuery('listZoneOutlines', {}, referenceDataOptions);
  return outlines.data ?? noOutlines;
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
