import {createFakeDevice} from '../../dev/device/createFakeDevice';
import {getRuntime} from '../src/services/runtime';
import {watchDeviceStatus} from '../src/services/watchDeviceStatus';
import {draftChanged} from '../src/store/reportDraftSlice';
import {selectIsSignedIn} from '../src/store/sessionSlice';
import outboxVersion1 from '../src/services/outbox/__tests__/fixtures/outboxVersion1.json';
import stateVersion1 from './fixtures/stateVersion1.json';
import {mockAppState} from './support/mockAppState';
import {startRuntime} from './support/renderApp';
import {buildReport} from './support/reportFactories';

/** redux-persist stores an object whose values are JSON strings. */
function serializeSlices(slices) {
  const entries = Object.entries(slices).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Returns a signed-in device on which version 1 of the app has run. */
function createVersion1Device(storageOverrides) {
  const storage = {
    'persist:state': serializeSlices(stateVersion1),
    'saaf.outbox': JSON.stringify({...outboxVersion1, userId: 'user-1'}),
    ...storageOverrides,
  };
  return createFakeDevice({state: {storage, token: 'token', isOnline: false}})
    .device;
}

async function launchRuntime(device) {
  const runtime = getRuntime(device);
  await runtime.ready;
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

// A change of shape fails here until `stateMigrations` converts the fixture. Never edit the fixture.
test('state stored in version 1 opens whole', async () => {
  const {_persist, ...expected} = stateVersion1;

  const {store} = await launchRuntime(createVersion1Device());

  expect(store.getState()).toMatchObject(expected);
});

test('state stored in version 1 has every field of a fresh install', async () => {
  const freshInstall = await launchRuntime(createFakeDevice().device);
  const expectedPaths = Object.entries(freshInstall.store.getState()).flatMap(
    ([name, slice]) => Object.keys(slice).map(field => `${name}.${field}`),
  );

  const {store} = await launchRuntime(createVersion1Device());

  expectedPaths.forEach(path => expect(store.getState()).toHaveProperty(path));
});

test.each([
  [1, ['getReport("report-1")']],
  [2, []],
])(
  'a cache of version %i opens with the entries %j',
  async (version, expected) => {
    const cache = serializeSlices({
      queries: {'getReport("report-1")': {data: buildReport()}},
      _persist: {version},
    });

    const {store} = await launchRuntime(
      createVersion1Device({'persist:cache': cache}),
    );

    expect(Object.keys(store.getState().serverApi.queries)).toEqual(expected);
  },
);

test('a phone with a full disk opens with its unsent items', async () => {
  const device = createVersion1Device();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  const {outbox} = await launchRuntime(device);

  expect(outbox.getItems()).toHaveLength(outboxVersion1.items.length);
});

test('the app opens when the outbox cannot be read', async () => {
  const device = createVersion1Device();
  const {getItem} = device.storage;
  device.storage.getItem = key =>
    key === 'saaf.outbox' ? Promise.reject(new Error('EIO')) : getItem(key);

  const {store} = await launchRuntime(device);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

describe('with timers paused, as in the background on Android', () => {
  test('leaving the app stores the draft', async () => {
    const emitAppState = mockAppState();
    const runtime = await startRuntime();
    watchDeviceStatus(runtime.device, runtime);
    runtime.store.dispatch(draftChanged({description: 'Behind the school'}));

    emitAppState('background');

    expect(runtime.controls.getState().storage['persist:state']).toContain(
      'Behind the school',
    );
  });

  test('a delivered report is stored in the cache', async () => {
    const createReport = buildReport();
    const {outbox, controls} = await startRuntime({handlers: {createReport}});

    await outbox.submit({kind: 'report', payload: {}});

    expect(controls.getState().storage['persist:cache']).toContain(
      createReport.reference,
    );
  });
});
