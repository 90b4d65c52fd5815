import {createEmitter} from '../../app/src/services/createEmitter';
import {DeviceError} from '../../app/src/services/deviceServices';
import {versionName} from '../../app/version.json';
import {createDeviceState} from './createDeviceState';
import {createFakeLocation} from './createFakeLocation';
import {createFakeNetwork} from './createFakeNetwork';
import {createFakeNotifications} from './createFakeNotifications';
import {createFakePushGateway} from './createFakePushGateway';
import {createFakeRecorder} from './createFakeRecorder';
import {createMemoryMedia} from './createMemoryMedia';
import {MarkerListMap} from './MarkerListMap';

function createStorage(state) {
  const writeItem = async (key, value) =>
    state.update({storage: {...state.get().storage, [key]: value}});
  return {
    getItem: async key => state.get().storage[key] ?? null,
    setItem: writeItem,
    removeItem: key => writeItem(key, undefined),
  };
}

function createPermissions(state) {
  const getStatus = async name => state.get().permissions[name];
  return {
    getStatus,
    async request(name) {
      if ((await getStatus(name)) === 'undetermined') {
        state.update({permissions: {[name]: 'granted'}});
      }
      return getStatus(name);
    },
    openSettings: async name => state.append('openedLinks', `settings:${name}`),
  };
}

function createPhotos(state, photos) {
  return {
    ...photos,
    async takePhoto(subject) {
      if (state.get().permissions.camera !== 'granted') {
        throw new DeviceError('permission_denied', 'Camera is not granted');
      }
      return photos.takePhoto(subject);
    },
  };
}

function createSmsComposer(state) {
  return {
    async openComposer(message) {
      if (!state.get().canSendSms) {
        throw new DeviceError('unavailable', 'The device cannot send SMS');
      }
      state.append('composedMessages', message);
    },
  };
}

function createLinks(state, initialUrl, onUrl) {
  const openUrl = async url => state.append('openedLinks', url);
  return {
    openDialer: phoneNumber => openUrl(`tel:${phoneNumber}`),
    openDirections: ({lat, lon}) => openUrl(`geo:${lat},${lon}`),
    openUrl,
    getInitialUrl: async () => initialUrl,
    onUrl,
  };
}

/**
 * Creates an in-memory `Device`, and the controls that act as its user and its
 * operating system. To simulate a restart, create another one with
 * `{state: controls.getState(), media: controls.media}`.
 *
 * @param {object} [options]
 * @param {object} [options.state] Initial values: see `createDeviceState`.
 * @param {string} [options.apiUrl]
 * @param {string} [options.initialUrl] The deep link that launched the app.
 * @param {Function} [options.httpAdapter] An axios adapter that answers requests.
 * @param {Function} [options.createWebSocket]
 * @param {object} [options.media] Shaped like the result of `createMemoryMedia`.
 * @param {Function} [options.MapView]
 * @returns {{device: import('../../app/src/services/deviceServices').Device, controls: object}}
 */
export function createFakeDevice({
  state: initialValues = {},
  apiUrl = 'http://127.0.0.1:8080',
  initialUrl = null,
  httpAdapter,
  createWebSocket,
  media = createMemoryMedia(),
  MapView = MarkerListMap,
} = {}) {
  const state = createDeviceState(initialValues);
  const storage = createStorage(state);
  const notifications = createFakeNotifications(state);
  const recorder = createFakeRecorder(media.createAudioFile);
  const incomingUrls = createEmitter();
  const backgroundEvents = createEmitter();
  const pushMessages = [];

  const device = {
    config: {apiUrl, version: versionName},
    storage,
    tokenStorage: {
      getToken: async () => state.get().token,
      setToken: async token => state.update({token}),
      removeToken: async () => state.update({token: null}),
    },
    locale: {getLanguageCodes: () => [state.get().languageCode]},
    network: createFakeNetwork(state, {httpAdapter, createWebSocket}),
    permissions: createPermissions(state),
    location: createFakeLocation(state),
    photos: createPhotos(state, media.photos),
    files: media.files,
    recorder: recorder.service,
    player: media.player,
    notifications: notifications.service,
    sms: createSmsComposer(state),
    links: createLinks(state, initialUrl, incomingUrls.subscribe),
    haptics: {vibrate: kind => state.append('vibrations', kind)},
    push: createFakePushGateway({
      listMessages: async () => pushMessages,
      storage,
    }),
    background: {registerTask: backgroundEvents.subscribe},
    map: {isAvailable: state.get().isMapAvailable, MapView},
  };

  const controls = {
    media,
    getState: state.get,
    setState: state.update,
    subscribe: state.subscribe,
    openUrl: incomingUrls.emit,
    runBackgroundTask: backgroundEvents.emit,
    interruptRecording: recorder.interruptRecording,
    fireDueNotifications: notifications.fireDueNotifications,
    tapNotification({id, url}) {
      notifications.removeShown(id);
      return incomingUrls.emit(url);
    },
    sendPushMessage(message) {
      pushMessages.push(message);
      return device.push.fetchMessages();
    },
  };

  return {device, controls};
}
