import {useEffect} from 'react';
import {startOutboxScheduler} from '../services/outbox/startOutboxScheduler';
import {useDevice} from './useDevice';
import {useRuntime} from './useRuntime';

/** Sends the outbox while the calling component is mounted. */
export function useOutboxScheduler() {
  const {outbox} = useRuntime();
  const {network} = useDevice();

  useEffect(() => startOutboxScheduler(outbox, network), [outbox, network]);
}
