import {
  formatCorners,
  parseCorners,
  toEditablePolygon,
} from '../src/pages/zones/boundary';

const ring = [
  [77, 12],
  [77.5, 12],
  [77, 12.5],
  [77, 12],
];
const triangle = {type: 'Polygon', coordinates: [ring]};

test('parseCorners closes the ring and puts longitude first', () => {
  expect(parseCorners('12, 77\n\n 12 77.5\n12.5;77\n')).toEqual(triangle);
});

test('parseCorners reads what formatCorners writes', () => {
  expect(parseCorners(formatCorners(triangle))).toEqual(triangle);
});

test.each([
  ['two corners', '12, 77\n12, 78'],
  ['a line that is not a pair', '12, 77\n12, 78\nnear the lake'],
  ['a latitude over 90', '12, 77\n12, 78\n95, 77'],
])('parseCorners refuses %s', (_, text) => {
  expect(parseCorners(text)).toBeNull();
});

test('a MultiPolygon with one part is editable', () => {
  expect(
    toEditablePolygon({type: 'MultiPolygon', coordinates: [[ring]]}),
  ).toEqual(triangle);
});

test('a polygon with a hole is not editable, since editing would drop the hole', () => {
  expect(
    toEditablePolygon({type: 'Polygon', coordinates: [ring, ring]}),
  ).toBeNull();
});
