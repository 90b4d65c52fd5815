import {createContext, use} from 'react';

/** Provided by ZoneMap once its style has loaded. */
export const MapContext = createContext(null);

/** @returns {import('maplibre-gl').Map} The map of the surrounding ZoneMap. */
export function useMap() {
  return use(MapContext);
}
