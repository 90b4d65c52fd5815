import {emptyAppData} from '../../device/createDeviceState';
import {createFakeDevice} from '../../device/createFakeDevice';
import {createInboxPushGateway} from '../../device/createInboxPushGateway';
import {apiUrl, inboxUrl} from '../addresses';
import {StreetMap} from '../map/StreetMap';
import {createBrowserFiles} from './createBrowserFiles';
import {createBrowserPhotos} from './createBrowserPhotos';
import {createBrowserPlayer} from './createBrowserPlayer';
import voiceNoteUrl from './voice_note.m4a?url';

const stateKey = 'phone.state';
const initialUrlKey = 'phone.initialUrl';
const alarmIntervalMs = 1000;

function saveState(values) {
  sessionStorage.setItem(stateKey, JSON.stringify(values));
}

function takeInitialUrl() {
  const initialUrl = sessionStorage.getItem(initialUrlKey);
  sessionStorage.removeItem(initialUrlKey);
  return initialUrl;
}

/**
 * Creates the fake device of this browser tab. Its state lives in
 * `sessionStorage`, so it survives a reload and each tab is a separate phone.
 */
export async function createPreviewDevice() {
  const state = {
    phoneId: crypto.randomUUID(),
    ...JSON.parse(sessionStorage.getItem(stateKey)),
  };
  const photos = createBrowserPhotos(inboxUrl);
  const {device, controls} = createFakeDevice({
    state,
    apiUrl,
    initialUrl: takeInitialUrl(),
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    MapView: StreetMap,
    media: {
      photos: photos.service,
      files: await createBrowserFiles(`phone-${state.phoneId}`),
      player: createBrowserPlayer(),
      createAudioFile: () => ({uri: voiceNoteUrl, mimeType: 'audio/mp4'}),
    },
  });
  saveState(controls.getState());
  const stopSaving = controls.subscribe(saveState);
  setInterval(() => controls.fireDueNotifications(), alarmIntervalMs);

  function restartApp(initialUrl) {
    if (initialUrl) {
      sessionStorage.setItem(initialUrlKey, initialUrl);
    }
    window.location.reload();
  }

  async function reinstallApp() {
    stopSaving();
    saveState({...controls.getState(), ...emptyAppData});
    await device.files.deleteAllFiles();
    restartApp();
  }

  return {
    device: {...device, push: createInboxPushGateway({...device, inboxUrl})},
    controls: {
      ...controls,
      queuePhoto: photos.queuePhoto,
      restartApp,
      reinstallApp,
    },
  };
}
