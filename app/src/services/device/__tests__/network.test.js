import NetInfo from '@react-native-community/netinfo';
import {createNetworkService} from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const network = createNetworkService('https://saaf.example.org');

test('no reachability probe runs', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p means online %p', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValueOnce({isConnected});

  expect(await network.isOnline()).toBe(expected);
});

test('a change of signal strength is not reported', () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({isConnected: true, details: {strength: 80}});
  emitState({isConnected: true, details: {strength: 40}});
  emitState({isConnected: false});

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
