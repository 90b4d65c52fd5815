import Geolocation from 'react-native-geolocation-service';
import {DeviceError} from '../deviceServices';

/** The library's other codes all mean that no provider can be used. */
const errorCodesByNativeCode = {1: 'permission_denied', 3: 'timeout'};

function createFix({coords, mocked, timestamp}) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // Only Android reports mock providers.
    isMocked: mocked === true,
    timestampMs: timestamp,
  };
}

/** @returns {import('../deviceServices').LocationService} */
export function createLocationService() {
  let hasRequestedFix = false;

  function getFix({timeoutMs = 15_000, maxAgeMs = 10_000} = {}) {
    const options = {
      // With `best`, iOS keeps refining for about 10 s before it answers.
      accuracy: {android: 'high', ios: 'nearestTenMeters'},
      timeout: timeoutMs,
      maximumAge: maxAgeMs,
      // Android offers to switch location on, once per launch.
      showLocationDialog: !hasRequestedFix,
      forceRequestLocation: true,
    };
    hasRequestedFix = true;

    return new Promise((resolve, reject) => {
      // The native timeout does not start while that dialog is open.
      const timerId = setTimeout(
        () => reject(new DeviceError('timeout', `No fix in ${timeoutMs} ms`)),
        timeoutMs,
      );
      Geolocation.getCurrentPosition(
        position => {
          clearTimeout(timerId);
          resolve(createFix(position));
        },
        ({code, message}) => {
          clearTimeout(timerId);
          const errorCode = errorCodesByNativeCode[code] ?? 'unavailable';
          reject(new DeviceError(errorCode, message));
        },
        options,
      );
    });
  }

  return {getFix};
}
