import {getDistanceMeters} from '../geo';

test('one degree of latitude is 111,195.08 m, as on the sphere of the server', () => {
  expect(getDistanceMeters({lat: 12, lon: 77}, {lat: 13, lon: 77})).toBeCloseTo(
    111_195.08,
    2,
  );
});

test('a degree of longitude at latitude 60 is half as long', () => {
  expect(getDistanceMeters({lat: 60, lon: 0}, {lat: 60, lon: 1})).toBeCloseTo(
    55_597,
    0,
  );
});
