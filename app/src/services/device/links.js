import {Linking, Platform} from 'react-native';
import {linkPrefix} from '../../utils/links';
import {getInitialNotificationUrl, onNotificationTap} from './notifications';
import {wrapFailure} from './wrapFailure';

async function openUrl(url) {
  await wrapFailure(Linking.openURL(url), 'unavailable', 'Cannot open the URL');
}

function getDirectionsUrl({lat, lon}) {
  return Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lon}`
    : `geo:${lat},${lon}?q=${lat},${lon}`;
}

/**
 * @param {string} apiUrl The origin of the facility pages that QR codes link to.
 * @returns {import('../deviceServices').LinkService}
 */
export function createLinkService(apiUrl) {
  const toAppUrl = url =>
    url.replace(`${apiUrl}/f/`, `${linkPrefix}facilities/`);
  const tapListeners = new Set();
  // On a cold start, the tap arrives before the navigator subscribes.
  let pendingTapUrl = null;

  function takePendingTapUrl() {
    const url = pendingTapUrl;
    pendingTapUrl = null;
    return url;
  }

  onNotificationTap(url => {
    pendingTapUrl = tapListeners.size === 0 ? url : null;
    tapListeners.forEach(listener => listener(url));
  });

  return {
    openDialer: phoneNumber =>
      openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
    openDirections: destination => openUrl(getDirectionsUrl(destination)),
    openUrl,
    async getInitialUrl() {
      const notificationUrl = await getInitialNotificationUrl();
      const url =
        takePendingTapUrl() ??
        notificationUrl ??
        (await Linking.getInitialURL());
      return url ? toAppUrl(url) : null;
    },
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(toAppUrl(url)),
      );
      tapListeners.add(listener);
      return () => {
        subscription.remove();
        tapListeners.delete(listener);
      };
    },
  };
}
