import {createApiClient} from '@saaf/api-client';
import {createFakeDevice} from '../../../../../dev/device/createFakeDevice';
import {createOutbox} from '../createOutbox';
import {createStubServer} from './createStubServer';

/** Starts an active outbox on a fake device, as a launch of the app does. */
export async function launchOutbox({
  server = createStubServer(),
  userId = 'asha',
  state,
  media,
  onDelivered,
} = {}) {
  const {device, controls} = createFakeDevice({
    httpAdapter: server.adapter,
    state,
    media,
  });
  const api = createApiClient({
    baseUrl: device.config.apiUrl,
    adapter: device.network.httpAdapter,
  });
  const outbox = createOutbox({device, api, onDelivered});
  await outbox.activate(userId);

  return {
    outbox,
    server,
    device,
    controls,
    storedPaths: controls.media.storedPaths,
    storeFile: () =>
      device.files.storeFile({uri: 'cache/a.jpg', mimeType: 'image/jpeg'}),
    /** Kills this process, with its requests and writes, and launches another. */
    restart(options) {
      const stateAtExit = controls.getState();
      const hang = () => new Promise(() => {});
      device.storage.setItem = hang;
      controls.setState({isOnline: false});
      return launchOutbox({
        server,
        userId,
        state: stateAtExit,
        media: controls.media,
        ...options,
      });
    },
  };
}

/** Returns a report entry with `payload` merged into valid defaults. */
export function createReportEntry({photos, voiceNote, ...payload} = {}) {
  return {
    kind: 'report',
    payload: {category: 'garbage_pile', lat: 21.15, lon: 79.09, ...payload},
    photos,
    voiceNote,
  };
}

/** Returns a task update entry with `payload` merged into valid defaults. */
export function createTaskEntry({photos, ...payload}) {
  return {kind: 'task_update', payload: {taskId: 'a', ...payload}, photos};
}
