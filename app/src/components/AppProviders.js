import {useEffect, useMemo, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider, useSelector} from 'react-redux';
import {ThemeProvider} from 'styled-components/native';
import {DeviceContext} from '../hooks/useDevice';
import {getRuntime} from '../services/runtime';
import {watchDeviceStatus} from '../services/watchDeviceStatus';
import {selectDisplaySettings} from '../store/preferencesSlice';
import {createTheme} from '../styles/theme';
import {ToastProvider} from './base';

function UserThemeProvider({children}) {
  const settings = useSelector(selectDisplaySettings);
  const theme = useMemo(() => createTheme(settings), [settings]);

  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

/** Provides the device, store, translations and theme, once the persisted state has been read. */
export function AppProviders({device, children}) {
  const runtime = getRuntime(device);
  const {ready, store, i18n} = runtime;
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    ready.then(() => setIsReady(true));
  }, [ready]);

  useEffect(
    () => (isReady ? watchDeviceStatus(device, runtime) : undefined),
    [device, isReady, runtime],
  );

  if (!isReady) {
    return null;
  }
  return (
    <DeviceContext.Provider value={device}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <UserThemeProvider>
            <SafeAreaProvider>
              <ToastProvider>{children}</ToastProvider>
            </SafeAreaProvider>
          </UserThemeProvider>
        </I18nextProvider>
      </StoreProvider>
    </DeviceContext.Provider>
  );
}
