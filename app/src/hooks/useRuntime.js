import {getRuntime} from '../services/runtime';
import {useDevice} from './useDevice';

/** Returns the services that the screens share with background tasks. */
export function useRuntime() {
  return getRuntime(useDevice());
}
