// The server uses the same sphere, so that both sides agree on every distance limit.
const earthRadiusMeters = 6_371_008.8;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two `{lat, lon}` points. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * earthRadiusMeters * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns copies of `points` with `distanceMeters` from `origin`, nearest first. */
export function sortByDistance(points, origin) {
  return points
    .map(point => ({
      ...point,
      distanceMeters: getDistanceMeters(origin, point),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
