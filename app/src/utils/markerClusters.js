/** The width of a pin: markers nearer to each other than this would overlap. */
const minMarkerSpacing = 38;

/** Below about 50 m across, zooming cannot separate markers any further. */
const minClusteredSpanDegrees = 0.0005;

function mergeMarkers(markers) {
  const count = markers.reduce((sum, marker) => sum + (marker.count ?? 1), 0);
  const boxes = markers.map(
    ({bounds, lat, lon}) => bounds ?? [lon, lat, lon, lat],
  );
  const getEdges = index => boxes.map(box => box[index]);
  const [{id, lat, lon}] = markers;

  return {
    id: `group-${id}`,
    lat,
    lon,
    count,
    bounds: [
      Math.min(...getEdges(0)),
      Math.min(...getEdges(1)),
      Math.max(...getEdges(2)),
      Math.max(...getEdges(3)),
    ],
  };
}

/**
 * Merges the facilities and server clusters that would overlap on a map `mapWidth` points wide.
 * The server bounds the number of markers, but does not know the size of the screen.
 * @returns {object[]} Facilities and clusters; only a cluster has `count`.
 */
export function mergeOverlappingMarkers(markers, region, mapWidth) {
  if (region.lonDelta < minClusteredSpanDegrees) {
    return markers;
  }
  const lonSpacing = (region.lonDelta * minMarkerSpacing) / mapWidth;
  const latSpacing = lonSpacing * Math.cos((region.lat * Math.PI) / 180);
  const groups = [];

  for (const marker of markers) {
    const group = groups.find(
      ([first]) =>
        Math.abs(first.lon - marker.lon) < lonSpacing &&
        Math.abs(first.lat - marker.lat) < latSpacing,
    );
    if (group) {
      group.push(marker);
    } else {
      groups.push([marker]);
    }
  }
  return groups.map(group =>
    group.length === 1 ? group[0] : mergeMarkers(group),
  );
}
