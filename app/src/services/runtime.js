import {createApiClient} from '@saaf/api-client';
import {findSupportedLanguage} from '../languages';
import {cacheDeliveredItem} from '../store/cacheDeliveredItem';
import {createStore} from '../store/createStore';
import {
  selectDisplaySettings,
  selectIsOnboarded,
} from '../store/preferencesSlice';
import {profileChanged} from '../store/sessionSlice';
import {expireSession, restoreSession, signIn} from '../store/sessionThunks';
import {createCredentials} from './credentials';
import {createI18n} from './i18n';
import {receiveNotification} from './notifications';
import {createOutbox} from './outbox/createOutbox';

const runtimes = new WeakMap();

function followLanguageSetting(store, i18n) {
  store.subscribe(() => {
    const {language} = selectDisplaySettings(store.getState());
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
}

function createRuntime(device) {
  const i18n = createI18n();
  const credentials = createCredentials(device.tokenStorage);
  const apiClient = createApiClient({
    baseUrl: device.config.apiUrl,
    adapter: device.network.httpAdapter,
    getToken: credentials.getToken,
    onServerTime: serverTimeMs => outbox.recordServerTime(serverTimeMs),
    onUnauthorized: refusedToken => {
      if (refusedToken === credentials.getToken()) {
        store.dispatch(expireSession());
      }
    },
  });
  const outbox = createOutbox({
    device,
    api: apiClient,
    async onDelivered(item, result) {
      await store.dispatch(cacheDeliveredItem(item, result));
      // The item is removed next, so the row that replaces it must be durable.
      await persistor.flush();
    },
  });
  const {store, persistor, rehydration} = createStore({
    device,
    apiClient,
    credentials,
    outbox,
  });

  followLanguageSetting(store, i18n);
  device.push.onMessage(message =>
    receiveNotification(message, {device, store, i18n}),
  );

  const ready = rehydration.then(() => {
    if (!selectIsOnboarded(store.getState())) {
      store.dispatch(
        profileChanged({
          language: findSupportedLanguage(device.locale.getLanguageCodes()),
        }),
      );
    }
    return store.dispatch(restoreSession());
  });

  return {
    ready,
    store,
    persistor,
    apiClient,
    i18n,
    outbox,
    signIn: session => ready.then(() => store.dispatch(signIn(session))),
  };
}

/**
 * Returns the one store, API client, outbox and translator of `device`, which the screens share with
 * background tasks. Await `ready` before reading the store.
 * @param {import('./deviceServices').Device} device
 */
export function getRuntime(device) {
  if (!runtimes.has(device)) {
    runtimes.set(device, createRuntime(device));
  }
  return runtimes.get(device);
}
