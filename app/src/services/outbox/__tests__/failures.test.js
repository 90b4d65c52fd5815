import {AppState} from 'react-native';
import {getRetryDelayMs} from '../retryPolicy';
import {startOutboxScheduler} from '../startOutboxScheduler';
import {faults} from './createStubServer';
import {createReportEntry, launchOutbox} from './launchOutbox';

const ratingEntry = {kind: 'rating', payload: {facilityId: 'f', stars: 1}};
const refuseCoverage = faults.refuse(422, 'outside_coverage');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithFailedItem(fault, entry = createReportEntry()) {
  const context = await launchOutbox();
  context.server.failOnce(fault);
  const item = await context.outbox.enqueue(entry);
  await context.outbox.sendDue();
  return {...context, item};
}

describe('classification', () => {
  test.each([
    [408, 'unavailable'],
    [429, 'rate_limited'],
    [500, 'internal'],
    [503, 'unavailable'],
  ])('%i %s is retried', async (status, code) => {
    const {outbox, server} = await launchWithFailedItem(
      faults.refuse(status, code),
    );

    await outbox.sendAll();

    expect(server.writes).toHaveLength(1);
  });

  test.each([
    [429, 'rating_limit_reached'],
    [404, 'facility_removed'],
  ])('%i %s is kept with its reason and not retried', async (status, code) => {
    const params = {limit: 1};
    const {outbox, server} = await launchWithFailedItem(
      faults.refuse(status, code, params),
      ratingEntry,
    );

    await outbox.sendAll();

    expect(server.requests).toHaveLength(1);
    expect(outbox.getItems()[0].error).toEqual({code, params});
  });

  test('a report outside every zone does not hold back a valid one', async () => {
    const {outbox, server} = await launchWithFailedItem(refuseCoverage);

    await outbox.submit(createReportEntry({category: 'water_leak'}));

    expect(server.writes.map(write => write.body.category)).toEqual([
      'water_leak',
    ]);
  });

  test('a 401 pauses every item', async () => {
    const {outbox, server} = await launchWithFailedItem(
      faults.refuse(401, 'unauthenticated'),
    );

    await outbox.enqueue(ratingEntry);
    await outbox.sendAll();

    expect(server.requests).toHaveLength(1);
  });

  test('signing in again resumes after a 401', async () => {
    const {outbox, server} = await launchWithFailedItem(
      faults.refuse(401, 'unauthenticated'),
    );

    await outbox.activate('asha');
    await outbox.sendAll();

    expect(server.writes).toHaveLength(1);
  });
});

describe('refused items', () => {
  test('submit rejects with the refusal and returns the files', async () => {
    const {outbox, server, storeFile, storedPaths} = await launchOutbox();
    server.failOnce(refuseCoverage, ({url}) => url === '/reports');
    const entry = createReportEntry({photos: [await storeFile()]});

    await expect(outbox.submit(entry)).rejects.toMatchObject({
      code: 'outside_coverage',
    });

    expect(outbox.getItems()).toEqual([]);
    expect(storedPaths.size).toBe(1);
  });

  test('an edited item is sent with a new Idempotency-Key', async () => {
    const {outbox, server, item} = await launchWithFailedItem(refuseCoverage);

    await outbox.release(item.id);
    await outbox.submit({...item, payload: {...item.payload, lat: 21.16}});

    expect(server.writes[0].key).not.toBe(item.id);
  });

  test('retry sends a refused item again', async () => {
    const {outbox, server, item} = await launchWithFailedItem(refuseCoverage);

    await outbox.retry(item.id);
    await outbox.sendDue();

    expect(server.writes).toHaveLength(1);
  });

  test('discard deletes the files of the item', async () => {
    const {outbox, server, storeFile, storedPaths} = await launchOutbox();
    server.failOnce(refuseCoverage);
    const entry = createReportEntry({photos: [await storeFile()]});
    const item = await outbox.enqueue(entry);
    await outbox.sendDue();

    await outbox.discard(item.id);

    expect(storedPaths.size).toBe(0);
  });
});

describe('scheduling', () => {
  function setAppState(appState) {
    AppState.currentState = appState;
    AppState.addEventListener.mock.lastCall[1](appState);
  }

  async function launchScheduledItem(fault) {
    const context = await launchOutbox();
    AppState.currentState = 'active';
    startOutboxScheduler(context.outbox, context.device.network);
    context.server.failOnce(fault);
    await context.outbox.enqueue(createReportEntry());
    await jest.advanceTimersByTimeAsync(0);
    return context;
  }

  test('the backoff doubles from 30 s to 30 min', () => {
    const actual = [1, 2, 3, 4, 5, 6, 7, 2000].map(
      attemptCount => getRetryDelayMs(attemptCount) / 1000,
    );

    expect(actual).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
  });

  test('an unanswered request times out at 20 s and is retried 30 s later', async () => {
    const {server} = await launchScheduledItem(faults.neverRespond);

    await jest.advanceTimersByTimeAsync(49_999);
    expect(server.requests).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(server.requests).toHaveLength(2);
  });

  test('an upload that timed out gets longer on its next attempt', async () => {
    const {outbox, server, storeFile} = await launchOutbox();
    const respondAfter30Seconds = (commit, signal) =>
      Promise.race([
        faults.neverRespond(commit, signal),
        new Promise(resolve => setTimeout(resolve, 30_000)).then(commit),
      ]);
    server.getFault = ({url}) => url === '/media' && respondAfter30Seconds;
    await outbox.enqueue(createReportEntry({photos: [await storeFile()]}));
    await jest.advanceTimersByTimeAsync(20_000);

    outbox.sendAll();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(server.writes).toHaveLength(1);
  });

  test('reconnecting sends without waiting for the backoff', async () => {
    const {server, controls} = await launchScheduledItem(faults.loseRequest);

    controls.setState({isOnline: false});
    controls.setState({isOnline: true});
    await jest.advanceTimersByTimeAsync(0);

    expect(server.writes).toHaveLength(1);
  });

  test('returning to the foreground sends without waiting for the backoff', async () => {
    const {server} = await launchScheduledItem(faults.loseRequest);

    setAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(server.writes).toHaveLength(1);
  });

  test('no timer runs in the background', async () => {
    await launchScheduledItem(faults.loseRequest);

    setAppState('background');

    expect(jest.getTimerCount()).toBe(0);
  });
});
