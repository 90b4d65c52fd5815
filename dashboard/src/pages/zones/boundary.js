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

/** Parses "latitude, longitude" lines into a Polygon; null if any line is invalid. */
export function parseCorners(text) {
  const positions = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(line => {
      const [, lat, lon] = line.match(cornerPattern) ?? [];
      return [Number(lon), Number(lat)];
    });
  const isValid =
    positions.length >= minCornerCount &&
    positions.every(
      ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    );
  return isValid
    ? {type: 'Polygon', coordinates: [[...positions, positions[0]]]}
    : null;
}
