import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import {createLock} from '../createLock';

const {ANDROID, IOS} = PERMISSIONS;

const nativePermissions = {
  android: {
    // Since Android 12 both must be requested, and the user may grant either.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
  },
  ios: {
    location: [IOS.LOCATION_WHEN_IN_USE],
    camera: [IOS.CAMERA],
    microphone: [IOS.MICROPHONE],
  },
};

const getRefusalKey = name => `device.permissionRefusal.${name}`;

/** The library's `denied` means "not granted, and requestable". */
function mergeResults(results) {
  if (results.includes(RESULTS.GRANTED) || results.includes(RESULTS.LIMITED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

async function checkPermission(name) {
  const results =
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : await checkMultiple(nativePermissions[Platform.OS][name]);
  return mergeResults(Object.values(results));
}

async function requestPermission(name) {
  const results =
    name === 'notifications'
      ? [(await requestNotifications(['alert', 'sound'])).status]
      : await requestMultiple(nativePermissions[Platform.OS][name]);
  return mergeResults(Object.values(results));
}

/**
 * @param {import('../deviceServices').KeyValueStorage} storage Remembers each
 *   refusal, because a check on Android cannot tell one from "never asked".
 * @returns {import('../deviceServices').PermissionService}
 */
export function createPermissionService(storage) {
  // Android refuses, unasked, a request that is made while another prompt is open.
  const runExclusive = createLock();
  // Android resumes the app before it reports the answer, and a screen may then ask again.
  const pendingRequestsByName = new Map();

  async function requestAndRemember(name) {
    const status = await requestPermission(name);
    await (status === 'granted'
      ? storage.removeItem(getRefusalKey(name))
      : storage.setItem(getRefusalKey(name), status));
    return status;
  }

  return {
    async getStatus(name) {
      const status = await checkPermission(name);
      if (status !== 'denied') {
        await storage.removeItem(getRefusalKey(name));
        return status;
      }
      return (await storage.getItem(getRefusalKey(name))) ?? 'undetermined';
    },
    request(name) {
      if (!pendingRequestsByName.has(name)) {
        const request = runExclusive(() => requestAndRemember(name)).finally(
          () => pendingRequestsByName.delete(name),
        );
        pendingRequestsByName.set(name, request);
      }
      return pendingRequestsByName.get(name);
    },
    openSettings: name =>
      openSettings(name === 'notifications' ? 'notifications' : 'application'),
  };
}
