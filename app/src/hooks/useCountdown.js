import {millisecondsInSecond} from 'date-fns/constants';
import {useEffect, useState} from 'react';

/** Returns the whole seconds left until `deadlineMs`, updated each second down to 0. */
export function useCountdown(deadlineMs) {
  const [tickCount, setTickCount] = useState(0);
  const remainingMs = Math.max(0, deadlineMs - Date.now());

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => setTickCount(tickCount + 1),
      remainingMs % millisecondsInSecond || millisecondsInSecond,
    );
    return () => clearTimeout(timer);
  }, [remainingMs, tickCount]);

  return Math.ceil(remainingMs / millisecondsInSecond);
}
