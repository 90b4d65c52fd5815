import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createRootReducer} from './rootReducer';
import {serverApi} from './serverApi';

/**
 * Creates the store and starts reading its persisted state.
 * @param {{device: object, apiClient: object, credentials: object, outbox: object}} services The thunks' extra argument.
 */
export function createStore(services) {
  const store = configureStore({
    reducer: createRootReducer(services.device.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
  let persistor;
  const rehydration = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });

  return {store, persistor, rehydration};
}
