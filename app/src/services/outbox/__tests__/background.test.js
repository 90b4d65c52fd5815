import {startRuntime} from '../../../../__tests__/support/renderApp';
import {buildReport} from '../../../../__tests__/support/reportFactories';
import {createFakeDevice} from '../../../../../dev/device/createFakeDevice';
import {runBackgroundSync} from '../../backgroundSync';
import {createReportEntry} from './launchOutbox';

beforeEach(() => jest.useFakeTimers());

test('the background task of a new process sends what the app queued', async () => {
  const {outbox, persistor, controls, server} = await startRuntime({
    handlers: {createReport: buildReport()},
    state: {isOnline: false},
  });
  const {itemId} = await outbox.submit(createReportEntry());
  await persistor.flush();
  const {device} = createFakeDevice({
    httpAdapter: server.httpAdapter,
    state: {...controls.getState(), isOnline: true},
  });

  const sync = runBackgroundSync(device);
  await jest.advanceTimersByTimeAsync(1000);
  await sync;

  const actual = server
    .getRequests('createReport')
    .map(request => request.headers['Idempotency-Key']);
  expect(actual).toEqual([itemId]);
});
