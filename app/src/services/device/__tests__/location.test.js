import Geolocation from 'react-native-geolocation-service';
import {createLocationService} from '../location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.useFakeTimers();

const position = {
  coords: {latitude: 21.15, longitude: 79.09, accuracy: 12},
  timestamp: 1000,
};

function requestFix(location = createLocationService()) {
  const fix = location.getFix();
  const [succeed, fail, options] = Geolocation.getCurrentPosition.mock.lastCall;
  return {fix, succeed, fail, options};
}

test('a position becomes a fix', async () => {
  const {fix, succeed} = requestFix();

  succeed(position);

  expect(await fix).toEqual({
    lat: 21.15,
    lon: 79.09,
    accuracyM: 12,
    isMocked: false,
    timestampMs: 1000,
  });
});

test('a position from a mock provider is flagged', async () => {
  const {fix, succeed} = requestFix();

  succeed({...position, mocked: true});

  expect((await fix).isMocked).toBe(true);
});

test.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('the native error %i is %s', async (code, expected) => {
  const {fix, fail} = requestFix();

  fail({code, message: 'Failure'});

  await expect(fix).rejects.toMatchObject({code: expected});
});

test('a request that the library never answers times out at 15 s', async () => {
  const {fix} = requestFix();

  jest.advanceTimersByTime(15_000);

  await expect(fix).rejects.toMatchObject({code: 'timeout'});
});

test('only the first request offers to switch location on', () => {
  const location = createLocationService();
  const requests = [requestFix(location), requestFix(location)];
  requests.forEach(({succeed}) => succeed(position));

  const actual = requests.map(({options}) => options.showLocationDialog);

  expect(actual).toEqual([true, false]);
});
