import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {getLocales} from 'react-native-localize';
import {versionName} from '../../../version.json';
import {createBackgroundService} from './background';
import {getMapsKey} from './config';
import {createFileService} from './files';
import {createHapticService} from './haptics';
import {createLinkService} from './links';
import {createLocationService} from './location';
import {GoogleMap} from './map/GoogleMap';
import {createNetworkService} from './network';
import {createNotificationService} from './notifications';
import {createPermissionService} from './permissions';
import {createPhotoService} from './photos';
import {createPlayer} from './player';
import {createPushGateway} from './push';
import {createRecorder} from './recorder';
import {createSmsComposer} from './sms';
import {createTokenStorage} from './tokenStorage';

/**
 * Builds the device services from the native libraries. Call it once, at the
 * top level of an entry point, because it registers background handlers.
 *
 * @param {{apiUrl: string}} options
 * @returns {import('../deviceServices').Device}
 */
export function createNativeDevice({apiUrl}) {
  const storage = AsyncStorage;
  const network = createNetworkService(apiUrl);
  return {
    config: {apiUrl, version: versionName},
    storage,
    tokenStorage: createTokenStorage(storage),
    locale: {
      getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    },
    network,
    permissions: createPermissionService(storage),
    location: createLocationService(),
    photos: createPhotoService(),
    files: createFileService(),
    recorder: createRecorder(),
    player: createPlayer(),
    notifications: createNotificationService(),
    sms: createSmsComposer(),
    links: createLinkService(apiUrl),
    haptics: createHapticService(),
    push: createPushGateway({apiUrl, network, storage, appState: AppState}),
    background: createBackgroundService(),
    map: {isAvailable: Boolean(getMapsKey()), MapView: GoogleMap},
  };
}
