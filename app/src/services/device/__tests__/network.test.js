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

/** Returns what a subscriber receives when NetInfo emits `states`. */
function collectChanges(states) {
  const changes = [];
  network.onChange(isOnline => changes.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => emitState(state));
  return changes;
}

test('the state that NetInfo emits on subscription is not a change', () => {
  expect(collectChanges([{isConnected: true}])).toEqual([]);
});

test('a change of signal strength is not reported', () => {
  const actual = collectChanges([
    {isConnected: true, details: {strength: 80}},
    {isConnected: true, details: {strength: 40}},
    {isConnected: false},
  ]);

  expect(actual).toEqual([false]);
});
