import {useEffect, useReducer} from 'react';
import {useAppActive} from './useAppActive';
import {useRuntime} from './useRuntime';

const tickIntervalMs = 30_000;

/** Returns the server's time in epoch milliseconds, and re-renders as it advances in the foreground. */
export function useServerNow() {
  const {outbox} = useRuntime();
  const isAppActive = useAppActive();
  const [, tick] = useReducer(tickCount => tickCount + 1, 0);

  useEffect(() => {
    const timerId = isAppActive ? setInterval(tick, tickIntervalMs) : undefined;
    return () => clearInterval(timerId);
  }, [isAppActive]);

  return outbox.getServerTimeMs();
}
