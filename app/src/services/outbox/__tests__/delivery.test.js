import {submitTimeoutMs} from '../createOutbox';
import {faults} from './createStubServer';
import {createReportEntry, createTaskEntry, launchOutbox} from './launchOutbox';

const isWrite = request => request.url !== '/media';
const listUrls = requests => requests.map(request => request.url);

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-11T06:00:00Z')}));
afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  test('an item is in storage before its first request', async () => {
    const {outbox, server, controls} = await launchOutbox();
    let storedValue;
    server.getFault = () => {
      storedValue = controls.getState().storage['saaf.outbox'];
    };

    const item = await outbox.enqueue(createReportEntry());
    await outbox.sendDue();

    expect(storedValue).toContain(item.id);
  });

  test('the item id is the Idempotency-Key', async () => {
    const {outbox, server} = await launchOutbox();

    const item = await outbox.enqueue(createReportEntry());
    await outbox.sendDue();

    expect(server.writes[0].key).toBe(item.id);
  });

  test('a lost response and a restart create one report', async () => {
    const first = await launchOutbox();
    first.server.failOnce(faults.loseResponse);
    await first.outbox.submit(createReportEntry());

    const {outbox, server} = await first.restart();
    await outbox.sendAll();

    expect(server.requests).toHaveLength(2);
    expect(server.writes).toHaveLength(1);
    expect(outbox.getItems()).toEqual([]);
  });

  test('the foreground and the background task send an item once', async () => {
    const {outbox, server, controls} = await launchOutbox({
      state: {isOnline: false},
    });
    await outbox.submit(createReportEntry());
    controls.setState({isOnline: true});

    await Promise.all([outbox.sendAll(), outbox.sendAll()]);

    expect(server.requests).toHaveLength(1);
  });

  test('onDelivered receives the response while the item is still listed', async () => {
    const calls = [];
    const {outbox} = await launchOutbox({
      onDelivered: (item, result) =>
        calls.push({result, itemCount: outbox.getItems().length}),
    });

    await outbox.submit(createReportEntry());

    expect(calls).toEqual([{result: {id: 'row-1'}, itemCount: 1}]);
  });

  test('submit returns waiting when the first attempt is slow', async () => {
    const {outbox, server} = await launchOutbox();
    server.failOnce(faults.neverRespond);

    const outcome = outbox.submit(createReportEntry());
    await jest.advanceTimersByTimeAsync(submitTimeoutMs);

    expect((await outcome).status).toBe('waiting');
  });
});

describe('media', () => {
  async function submitWithFailedSecondUpload() {
    const context = await launchOutbox();
    const {outbox, server, storeFile} = context;
    const files = [await storeFile(), await storeFile(), await storeFile()];
    server.failOnce(faults.loseRequest, ({body}) => body === files[1].path);
    await outbox.submit(
      createReportEntry({photos: files.slice(0, 2), voiceNote: files[2]}),
    );
    return {...context, paths: files.map(file => file.path)};
  }

  test('a failed upload keeps every local copy', async () => {
    const {storedPaths, paths} = await submitWithFailedSecondUpload();

    expect([...storedPaths]).toEqual(paths);
  });

  test('uploads resume after a restart, and every file arrives once', async () => {
    const {restart, paths} = await submitWithFailedSecondUpload();

    const {outbox, server} = await restart();
    await outbox.sendAll();

    expect(server.uploads).toEqual(paths);
    expect(server.writes[0].body).toMatchObject({
      photoUrls: [`${paths[0]}?upload=1`, `${paths[1]}?upload=2`],
      voiceUrl: `${paths[2]}?upload=3`,
    });
  });

  test('delivery deletes the local copies', async () => {
    const {outbox, storedPaths} = await submitWithFailedSecondUpload();

    await outbox.sendAll();

    expect(storedPaths.size).toBe(0);
  });

  test('an expired file is uploaded again', async () => {
    const {outbox, server, storeFile} = await launchOutbox();
    const photo = await storeFile();
    server.failOnce(faults.refuse(422, 'media_expired'), isWrite);

    await outbox.submit(createReportEntry({photos: [photo]}));

    expect(server.writes[0].body.photoUrls).toEqual([`${photo.path}?upload=2`]);
  });

  test('a missing local file marks the item as refused', async () => {
    const {outbox} = await launchOutbox();

    await outbox.enqueue(createReportEntry({photos: [{path: 'deleted.jpg'}]}));
    await outbox.sendDue();

    expect(outbox.getItems()[0].error.code).toBe('file_missing');
  });
});

describe('order', () => {
  test('a task update waits for the earlier update of its task', async () => {
    const {outbox, server} = await launchOutbox();
    server.failOnce(faults.loseRequest);

    await outbox.enqueue(createTaskEntry({action: 'accept'}));
    await outbox.enqueue(createTaskEntry({action: 'block'}));
    await outbox.sendDue();

    expect(listUrls(server.requests)).toEqual(['/tasks/a/accept']);
  });

  test('the end of a shift waits for its start', async () => {
    const {outbox, server} = await launchOutbox();
    server.failOnce(faults.loseRequest);

    await outbox.enqueue({kind: 'shift', payload: {action: 'start'}});
    await outbox.enqueue({kind: 'shift', payload: {action: 'end'}});
    await outbox.sendAll();

    expect(listUrls(server.writes)).toEqual(['/shifts/start', '/shifts/end']);
  });

  test('a failing task does not hold back another task', async () => {
    const {outbox, server} = await launchOutbox();
    server.failOnce(faults.refuse(500, 'internal'));

    await outbox.enqueue(createTaskEntry({action: 'accept', taskId: 'a'}));
    await outbox.enqueue(createTaskEntry({action: 'accept', taskId: 'b'}));
    await outbox.sendDue();

    expect(listUrls(server.writes)).toEqual(['/tasks/b/accept']);
  });
});

describe('capture', () => {
  test('a task start keeps the position and time of its capture', async () => {
    const {outbox, server, controls, storeFile} = await launchOutbox({
      state: {isOnline: false},
    });
    const position = {lat: 21.15, lon: 79.09};
    await outbox.submit(
      createTaskEntry({
        action: 'start',
        photos: [await storeFile()],
        ...position,
      }),
    );

    jest.advanceTimersByTime(3_600_000);
    controls.setState({isOnline: true, position: {lat: 21.195, lon: 79.09}});
    await outbox.sendAll();

    expect(server.writes[0].body).toMatchObject({
      ...position,
      capturedAt: '2027-01-11T06:00:00.000Z',
    });
  });

  test('capturedAt is corrected by the clock offset of an earlier launch', async () => {
    const first = await launchOutbox();
    await first.outbox.recordServerTime(Date.parse('2027-01-11T08:30:00Z'));

    const {outbox, server} = await first.restart();
    await outbox.submit({kind: 'shift', payload: {action: 'start'}});

    expect(server.writes[0].body.capturedAt).toBe('2027-01-11T08:30:00.000Z');
  });

  test('a report sends neither its capture time nor its display address', async () => {
    const {outbox, server} = await launchOutbox();

    await outbox.submit(createReportEntry({address: 'Near the market'}));

    const expected = {
      category: 'garbage_pile',
      lat: 21.15,
      lon: 79.09,
      photoUrls: [],
    };
    expect(server.writes[0].body).toEqual(expected);
  });
});
