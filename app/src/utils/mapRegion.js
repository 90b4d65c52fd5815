const metersPerDegree = 111_195;

/**
 * Returns the `MapRegion` that shows all of `points` with `marginMeters` around them.
 *
 * @param {import('../services/deviceServices').Point[]} points
 * @param {number} marginMeters
 */
export function getRegionAround(points, marginMeters) {
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const lat = (south + north) / 2;
  const latMargin = marginMeters / metersPerDegree;
  const lonMargin = latMargin / Math.cos((lat * Math.PI) / 180);
  return {
    lat,
    lon: (west + east) / 2,
    latDelta: north - south + 2 * latMargin,
    lonDelta: east - west + 2 * lonMargin,
  };
}
