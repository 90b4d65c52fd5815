import {useEffect, useEffectEvent} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router';

/**
 * While `isActive`, cancels navigation to another page and calls `onBlocked`.
 * The browser itself asks before a reload or before closing the tab.
 */
export function useNavigationGuard(isActive, onBlocked) {
  const blocker = useBlocker(
    ({currentLocation, nextLocation}) =>
      isActive && currentLocation.pathname !== nextLocation.pathname,
  );
  const handleBlocked = useEffectEvent(onBlocked);
  useEffect(() => {
    if (blocker.state === 'blocked') {
      blocker.reset();
      handleBlocked();
    }
  }, [blocker]);

  useBeforeUnload(event => isActive && event.preventDefault());
}
