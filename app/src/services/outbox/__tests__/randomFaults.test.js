import {createStubServer, faults} from './createStubServer';
import {createReportEntry, createTaskEntry, launchOutbox} from './launchOutbox';

const itemCount = 1000;

/** The Park-Miller generator. The returned function gives an integer below `limit`. */
function createRandom(seed) {
  let state = seed;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

const transientFaults = [
  faults.neverRespond,
  faults.loseRequest,
  faults.loseResponse,
  faults.refuse(500, 'internal'),
  faults.refuse(503, 'unavailable'),
  faults.refuse(429, 'rate_limited'),
  (commit, signal) => {
    commit();
    return faults.neverRespond(commit, signal);
  },
];

async function createRandomEntry(getRandom, storeFile) {
  const photos = await Promise.all(
    Array.from({length: getRandom(3)}, storeFile),
  );
  const entries = [
    createReportEntry({photos}),
    {kind: 'rating', payload: {facilityId: 'f', stars: 3}, photos},
    createTaskEntry({taskId: `task-${getRandom(10)}`, action: 'block', photos}),
    {kind: 'shift', payload: {action: 'start'}, photos},
  ];
  return entries[getRandom(entries.length)];
}

/** Enqueues `itemCount` items while 30% of requests fail and the app restarts. */
async function runScenario(seed) {
  const getRandom = createRandom(seed);
  const server = createStubServer();
  server.getFault = () =>
    getRandom(10) < 3 && transientFaults[getRandom(transientFaults.length)];
  let app = await launchOutbox({server});
  const items = [];

  async function advanceRandomly() {
    app.outbox.sendDue();
    // Lets a restart land between any two asynchronous steps of a delivery.
    for (let tickCount = getRandom(60); tickCount > 0; tickCount--) {
      await Promise.resolve();
    }
    if (getRandom(10) === 0) {
      app = await app.restart();
    }
    await jest.advanceTimersByTimeAsync(getRandom(60_000));
  }

  while (items.length < itemCount) {
    const entry = await createRandomEntry(getRandom, app.storeFile);
    items.push(await app.outbox.enqueue(entry));
    await advanceRandomly();
  }
  while (app.outbox.getItems().length > 0) {
    await advanceRandomly();
  }
  return {items, server};
}

describe.each([1, 20_270_111])('1,000 items with seed %i', seed => {
  let items;
  let server;

  beforeAll(async () => {
    jest.useFakeTimers();
    ({items, server} = await runScenario(seed));
    jest.useRealTimers();
  });

  test('every item is committed exactly once', () => {
    const expected = items.map(item => item.id).sort();
    const actual = server.writes.map(write => write.key).sort();

    expect(actual).toEqual(expected);
  });

  test('every report is committed with all of its photos', () => {
    const bodiesByKey = new Map(
      server.writes.map(({key, body}) => [key, body]),
    );
    const reports = items.filter(item => item.kind === 'report');

    const expected = reports.map(item => item.photos.map(photo => photo.path));
    const actual = reports.map(item =>
      bodiesByKey.get(item.id).photoUrls.map(url => url.split('?')[0]),
    );
    expect(actual).toEqual(expected);
  });

  test('the updates of each task and the shifts are committed in order', () => {
    const keys = server.writes.map(write => write.key);
    const sequences = new Map();
    for (const {id, kind, payload} of items) {
      if (kind === 'task_update' || kind === 'shift') {
        const name = payload.taskId ?? kind;
        sequences.set(name, [...(sequences.get(name) ?? []), id]);
      }
    }

    const expected = [...sequences.values()];
    const actual = expected.map(ids => keys.filter(key => ids.includes(key)));
    expect(actual).toEqual(expected);
  });
});
