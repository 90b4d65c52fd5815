import {mergeOverlappingMarkers} from '../markerClusters';

const mapWidth = 380;
const region = {lat: 0, lon: 0, latDelta: 0.01, lonDelta: 0.01};
const facility = {id: 'a', lat: 0, lon: 0};

test('facilities further apart than a pin stay separate', () => {
  const markers = [facility, {id: 'b', lat: 0, lon: 0.002}];

  expect(mergeOverlappingMarkers(markers, region, mapWidth)).toEqual(markers);
});

test('a facility under a cluster joins its count and bounds', () => {
  const cluster = {
    id: 'c',
    lat: 0.0005,
    lon: 0.0005,
    count: 40,
    bounds: [0.0001, 0.0002, 0.003, 0.004],
  };

  const actual = mergeOverlappingMarkers([cluster, facility], region, mapWidth);

  expect(actual).toMatchObject([{count: 41, bounds: [0, 0, 0.003, 0.004]}]);
});

test('at the closest zoom, facilities at one point can still be tapped', () => {
  const markers = [facility, {...facility, id: 'b'}];

  expect(
    mergeOverlappingMarkers(markers, {...region, lonDelta: 0.0002}, mapWidth),
  ).toEqual(markers);
});
