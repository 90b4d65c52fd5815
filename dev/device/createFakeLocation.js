import {DeviceError} from '../../app/src/services/deviceServices';

/** Creates a `LocationService` that reports the position in `state`. */
export function createFakeLocation(state) {
  function readFix() {
    const {position, accuracyM, locationMode} = state.get();
    return {
      lat: position.lat,
      lon: position.lon,
      accuracyM,
      isMocked: locationMode === 'mocked',
      timestampMs: Date.now(),
    };
  }

  function waitForFix(timeoutMs) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new DeviceError('timeout', `No fix within ${timeoutMs} ms`));
      }, timeoutMs);
      const unsubscribe = state.subscribe(({locationMode}) => {
        if (locationMode === 'fix' || locationMode === 'mocked') {
          unsubscribe();
          clearTimeout(timer);
          resolve(readFix());
        }
      });
    });
  }

  return {
    async getFix({timeoutMs = 15000} = {}) {
      const {permissions, locationMode} = state.get();
      if (permissions.location !== 'granted') {
        throw new DeviceError('permission_denied', 'Location is not granted');
      }
      if (locationMode === 'off') {
        throw new DeviceError('unavailable', 'Location is switched off');
      }
      return locationMode === 'no_fix' ? waitForFix(timeoutMs) : readFix();
    },
  };
}
