/**
 * Returns the bounds `[west, south, east, north]` of `[lon, lat]` positions, or
 * undefined when there are none.
 *
 * @param {number[][]} positions
 */
export function getBounds(positions) {
  if (positions.length === 0) {
    return undefined;
  }
  return positions.reduce(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** Returns the polygons of a Polygon or MultiPolygon, each as a list of rings. */
export function listPolygons({type, coordinates}) {
  return type === 'Polygon' ? [coordinates] : coordinates;
}

/** Returns the bounds of GeoJSON Polygon and MultiPolygon geometries. */
export function getPolygonBounds(geometries) {
  return getBounds(geometries.flatMap(listPolygons).flat(2));
}

/** Returns the bounds of objects that have `lat` and `lon`. */
export function getPointBounds(points) {
  return getBounds(points.map(({lat, lon}) => [lon, lat]));
}

/** Returns a GeoJSON collection with one point per object that has `lat` and `lon`. */
export function createPointCollection(points) {
  return {
    type: 'FeatureCollection',
    features: points.map(({lat, lon, ...properties}) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [lon, lat]},
      properties,
    })),
  };
}
