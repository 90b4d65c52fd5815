/**
 * An equirectangular projection, accurate enough at the scale of a city. A
 * camera is `{lat, lon, metersPerPixel}`, and a size is `{width, height}`.
 */

export const metersPerDegree = 111195;

const getMetersPerLonDegree = lat =>
  metersPerDegree * Math.cos((lat * Math.PI) / 180);

/** Returns the closest camera that shows all of `region`. */
export function fitRegion({lat, lon, latDelta, lonDelta}, size) {
  const metersPerPixel = Math.max(
    (latDelta * metersPerDegree) / size.height,
    (lonDelta * getMetersPerLonDegree(lat)) / size.width,
  );
  return {lat, lon, metersPerPixel};
}

/** Returns the `MapRegion` that `camera` shows. */
export function getRegion({lat, lon, metersPerPixel}, size) {
  return {
    lat,
    lon,
    latDelta: (size.height * metersPerPixel) / metersPerDegree,
    lonDelta: (size.width * metersPerPixel) / getMetersPerLonDegree(lat),
  };
}

/** Returns the pixel of `point`, from the top left corner. */
export function projectPoint(point, camera, size) {
  const {latDelta, lonDelta} = getRegion(camera, size);
  return {
    x: (0.5 + (point.lon - camera.lon) / lonDelta) * size.width,
    y: (0.5 - (point.lat - camera.lat) / latDelta) * size.height,
  };
}

/** Returns `point` moved by a distance in pixels. */
export function offsetPoint(point, {x, y}, camera) {
  return {
    lat: point.lat - (y * camera.metersPerPixel) / metersPerDegree,
    lon:
      point.lon +
      (x * camera.metersPerPixel) / getMetersPerLonDegree(camera.lat),
  };
}

/** Returns the camera's position on a plane in meters, with y pointing south. */
export function getPlanePosition({lat, lon}) {
  // A rounded latitude keeps the plane fixed while the camera pans.
  return {
    x: lon * getMetersPerLonDegree(Math.round(lat)),
    y: -lat * metersPerDegree,
  };
}
