import {useSyncExternalStore} from 'react';
import {useRuntime} from './useRuntime';

/**
 * Returns every unsent item, oldest first, whether it is waiting or was refused.
 *
 * @returns {import('../services/outbox/outboxStore').OutboxItem[]}
 */
export function useOutboxItems() {
  const {outbox} = useRuntime();
  return useSyncExternalStore(outbox.subscribe, outbox.getItems);
}
