import {getDistanceMeters} from './geo';
import {getRegionAround} from './mapRegion';

const neighborhoodRadiusMeters = 450;
const minClusterMarginMeters = 10;
const clusterMarginRatio = 0.25;

const clamp = (degrees, limit) => Math.max(-limit, Math.min(limit, degrees));

/** Returns the map region within a short walk of `center`. */
export function getNeighborhoodRegion(center) {
  return getRegionAround([center], neighborhoodRadiusMeters);
}

/** Returns the map region that shows every member of a facility cluster. */
export function getClusterRegion({bounds: [west, south, east, north]}) {
  const corners = [
    {lat: south, lon: west},
    {lat: north, lon: east},
  ];
  return getRegionAround(
    corners,
    Math.max(
      minClusterMarginMeters,
      getDistanceMeters(...corners) * clusterMarginRatio,
    ),
  );
}

/** Returns the edges of a map region, limited to valid coordinates. */
export function getRegionBounds({lat, lon, latDelta, lonDelta}) {
  return {
    minLat: clamp(lat - latDelta / 2, 90),
    maxLat: clamp(lat + latDelta / 2, 90),
    minLon: clamp(lon - lonDelta / 2, 180),
    maxLon: clamp(lon + lonDelta / 2, 180),
  };
}
