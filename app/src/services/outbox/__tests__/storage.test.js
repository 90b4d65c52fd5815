import {createOutbox} from '../createOutbox';
import {outboxBackupKey} from '../outboxStore';
import {faults} from './createStubServer';
import outboxVersion1 from './fixtures/outboxVersion1.json';
import {createReportEntry, launchOutbox} from './launchOutbox';

const launchWithStoredValue = value =>
  launchOutbox({state: {storage: {'saaf.outbox': value}}});

async function launchWithUnsentPhoto() {
  const context = await launchOutbox();
  context.server.failOnce(faults.loseRequest);
  const photos = [await context.storeFile()];
  await context.outbox.submit(createReportEntry({photos}));
  return context;
}

describe('stored format', () => {
  test('items stored in format version 1 are sent', async () => {
    const {outbox, server} = await launchWithStoredValue(
      JSON.stringify(outboxVersion1),
    );

    await outbox.sendAll();

    const position = {lat: 21.15, lon: 79.09};
    const expected = [
      {
        url: '/reports',
        key: 'report-item',
        body: {
          ...position,
          category: 'garbage_pile',
          description: 'कचरा',
          fixLat: 21.1501,
          fixLon: 79.09,
          photoUrls: ['url-a'],
          voiceUrl: 'url-b',
        },
      },
      {
        url: '/facilities/f/ratings',
        key: 'rating-item',
        body: {stars: 2, comment: 'No water', photoUrls: []},
      },
      {
        url: '/tasks/t/complete',
        key: 'task-item',
        body: {
          ...position,
          isMocked: false,
          note: 'Valve replaced',
          afterPhotoUrl: 'url-c',
          capturedAt: '2027-01-11T03:02:00.000Z',
        },
      },
      {
        url: '/shifts/end',
        key: 'shift-item',
        body: {...position, capturedAt: '2027-01-11T03:03:00.000Z'},
      },
    ];
    expect(server.requests).toEqual(expected);
  });

  test.each(['{"version":1,"ite', '{"version":2,"queue":[1]}'])(
    'the unreadable value %s is backed up',
    async storedValue => {
      const {controls} = await launchWithStoredValue(storedValue);

      expect(controls.getState().storage[outboxBackupKey]).toBe(storedValue);
    },
  );

  test('a failed read does not overwrite the stored items', async () => {
    const {device} = await launchWithUnsentPhoto();
    jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error());
    const outbox = createOutbox({device});
    await expect(outbox.activate('asha')).rejects.toThrow();

    await outbox.activate('asha');

    expect(outbox.getItems()).toHaveLength(1);
  });

  test('enqueue rejects and lists nothing when the write fails', async () => {
    const {outbox, device} = await launchOutbox();
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Full'));

    await expect(outbox.enqueue(createReportEntry())).rejects.toThrow('Full');

    expect(outbox.getItems()).toEqual([]);
  });
});

describe('ownership', () => {
  test("another user's sign-in erases the items and their files", async () => {
    const {restart} = await launchWithUnsentPhoto();

    const {outbox, storedPaths} = await restart({userId: 'ravi'});

    expect(outbox.getItems()).toEqual([]);
    expect(storedPaths.size).toBe(0);
  });

  test('clear erases the items and their files', async () => {
    const context = await launchWithUnsentPhoto();

    await context.outbox.clear();

    const {outbox, storedPaths} = await context.restart();
    expect(outbox.getItems()).toEqual([]);
    expect(storedPaths.size).toBe(0);
  });

  test('an item is not sent after a sign-out during its upload', async () => {
    const {outbox, server} = await launchWithUnsentPhoto();
    server.failOnce(async commit => {
      await outbox.clear();
      await outbox.activate('ravi');
      return commit();
    });

    await outbox.sendAll();

    expect(server.writes).toEqual([]);
  });
});
