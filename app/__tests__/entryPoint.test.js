import {AppRegistry} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createFakeDevice} from '../../dev/device/createFakeDevice';
import {runBackgroundSync} from '../src/services/backgroundSync';

jest.mock('../App', () => () => null);
jest.mock('../src/services/backgroundSync', () => ({
  runBackgroundSync: jest.fn(),
}));

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: async () => {},
  registerHeadlessTask: jest.fn(),
  finish() {},
}));
jest.mock('react-native-config', () => ({API_URL: 'https://saaf.example.org'}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let appName;
let device;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [name, getRootComponent] = registerComponent.mock.lastCall;
  appName = name;
  device = getRootComponent()().props.device;
});

test('the root component has the name that the native projects request', () => {
  expect(appName).toBe('Saaf');
});

test('the native device has every member of the fake device', () => {
  const expected = Object.entries(createFakeDevice().device).flatMap(
    ([serviceName, service]) =>
      Object.keys(service).map(member => `${serviceName}.${member}`),
  );

  expected.forEach(path => expect(device).toHaveProperty(path));
});

test('the map is unavailable without a key', () => {
  expect(device.map.isAvailable).toBe(false);
});

test("the headless task syncs with the screens' device", async () => {
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await runHeadlessTask({taskId: 'fetch', timeout: false});

  expect(runBackgroundSync).toHaveBeenCalledWith(device);
});
