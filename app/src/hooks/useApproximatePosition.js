import {useIsFocused} from '@react-navigation/native';
import {useAppActive} from './useAppActive';
import {usePosition} from './usePosition';

/**
 * The position for showing distances: the last known fix at once, renewed whenever the screen
 * comes into view. `position` is null while location is denied.
 */
export function useApproximatePosition({shouldPrompt} = {}) {
  const isFocused = useIsFocused();
  const isAppActive = useAppActive();
  const {status, lastFix, refresh} = usePosition({
    isEnabled: isFocused && isAppActive,
    shouldPrompt,
  });

  return {status, position: status === 'denied' ? null : lastFix, refresh};
}
