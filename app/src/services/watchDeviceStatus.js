import {AppState} from 'react-native';
import {fetchConfig, fetchHelpCenters} from '../store/citySlice';
import {appActivityChanged, connectivityChanged} from '../store/deviceStatusSlice';
import {serverApi} from '../store/serverApi';
import {syncProfile} from '../store/sessionThunks';

/**
 * Keeps connectivity and app activity in the store, and refreshes server data at launch, on
 * reconnect and on foreground.
 * @returns {() => void} Stops watching.
 */
export function watchDeviceStatus(device, dispatch) {
  const {onOnline, onFocus} = serverApi.internalActions;

  function refreshSharedData() {
    dispatch(fetchConfig());
    dispatch(fetchHelpCenters());
    dispatch(syncProfile());
  }

  const stopWatchingNetwork = device.network.onChange(isOnline => {
    dispatch(connectivityChanged(isOnline));
    if (isOnline) {
      dispatch(onOnline());
      refreshSharedData();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    dispatch(appActivityChanged(appState === 'active'));
    if (appState === 'active') {
      dispatch(onFocus());
      refreshSharedData();
    }
  });

  device.network.isOnline().then(isOnline => dispatch(connectivityChanged(isOnline)));
  refreshSharedData();

  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
