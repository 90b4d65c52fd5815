import {createContext, use} from 'react';

/** Provided by LiveProvider. */
export const LiveContext = createContext(false);

/** Returns whether the live connection is open. */
export function useIsLive() {
  return use(LiveContext);
}
