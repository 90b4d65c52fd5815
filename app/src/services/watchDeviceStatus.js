import {AppState} from 'react-native';
import {fetchConfig, fetchHelpCenters} from '../store/citySlice';
import {
  appActivityChanged,
  connectivityChanged,
} from '../store/deviceStatusSlice';
import {refreshQueries} from '../store/refreshQueries';
import {syncProfile} from '../store/sessionThunks';

/**
 * Keeps connectivity and app activity in the store, and refreshes server data at launch, on
 * reconnect and on foreground. Writes the pending state to storage when the app leaves the screen.
 * @returns {() => void} Stops watching.
 */
export function watchDeviceStatus(device, {store: {dispatch}, persistor}) {
  function refreshServerData() {
    dispatch(fetchConfig());
    dispatch(fetchHelpCenters());
    dispatch(syncProfile());
    dispatch(refreshQueries());
  }

  const stopWatchingNetwork = device.network.onChange(isOnline => {
    dispatch(connectivityChanged(isOnline));
    if (isOnline) {
      refreshServerData();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    dispatch(appActivityChanged(appState !== 'background'));
    if (appState === 'active') {
      refreshServerData();
    } else {
      // redux-persist writes on a timer, and Android runs no timer in the background.
      persistor.flush();
    }
  });

  // iOS mounts the screens for a background fetch too.
  dispatch(appActivityChanged(AppState.currentState !== 'background'));
  device.network
    .isOnline()
    .then(isOnline => dispatch(connectivityChanged(isOnline)));
  refreshServerData();

  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
