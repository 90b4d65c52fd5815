import {listPolygons} from '../../utils/geometry';

const minCornerCount = 3;
const maxEditableCornerCount = 300;
const fractionDigits = 7;
const cornerPattern = /^(-?\d+(?:\.\d+)?)[\s,;]+(-?\d+(?:\.\d+)?)$/;

/**
 * Returns `geometry` as a Polygon that the editor can adjust, or null if it has
 * holes, several parts or too many corners.
 */
export function toEditablePolygon(geometry) {
  const rings = listPolygons(geometry).flat();
  if (rings.length > 1 || rings[0].length > maxEditableCornerCount) {
    return null;
  }
  // Terra Draw refuses coordinates with more than 9 fraction digits.
  const ring = rings[0].map(position =>
    position.map(degrees => Number(degrees.toFixed(fractionDigits))),
  );
  return {type: 'Polygon', coordinates: [ring]};
}

/** Returns one "latitude, longitude" line per corner of a Polygon without holes. */
export function formatCorners({coordinates: [ring]}) {
  return ring
    .slice(0, -1)
    .map(([lon, lat]) => `${lat}, ${lon}`)
    .join('\n');
}

/** Returns the `[lon, lat]` of a "latitude, longitude" line, or null if it is invalid. */
function parseCorner(line) {
  const [, lat, lon] = (line.trim().match(cornerPattern) ?? []).map(Number);
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90 ? [lon, lat] : null;
}

/** Returns the 1-based number of the first line that is not a corner, or 0. */
export function findInvalidLineNumber(text) {
  return (
    text.split('\n').findIndex(line => line.trim() && !parseCorner(line)) + 1
  );
}

/** Parses "latitude, longitude" lines into a Polygon; null if any line is invalid. */
export function parseCorners(text) {
  const positions = text
    .split('\n')
    .filter(line => line.trim())
    .map(parseCorner);
  const isValid =
    positions.length >= minCornerCount && !positions.includes(null);
  return isValid
    ? {type: 'Polygon', coordinates: [[...positions, positions[0]]]}
    : null;
}
