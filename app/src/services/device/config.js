import {Platform} from 'react-native';
import Config from 'react-native-config';

/** Returns `API_URL` from `.env`, without a trailing slash. It must use HTTPS. */
export function getApiUrl() {
  const apiUrl = Config.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Returns this platform's Google Maps key from `.env`, if there is one. */
export function getMapsKey() {
  return Platform.OS === 'ios'
    ? Config.GOOGLE_MAPS_IOS_KEY
    : Config.GOOGLE_MAPS_ANDROID_KEY;
}
