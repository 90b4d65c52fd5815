import {useSyncExternalStore} from 'react';

/** Returns the current value of an entry of storedValues.js. */
export function useStoredValue(storedValue) {
  return useSyncExternalStore(storedValue.subscribe, storedValue.get);
}
