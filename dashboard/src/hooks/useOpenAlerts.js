import {useApiQuery} from './useApi';

// Polling covers a network that blocks WebSockets: an alert must not be missed.
const pollIntervalMs = 30_000;

/** Loads the newest emergency alerts that nobody has acknowledged. */
export function useOpenAlerts() {
  return useApiQuery(
    'listAlerts',
    {query: {isAcknowledged: false}},
    {refetchInterval: pollIntervalMs, refetchIntervalInBackground: true},
  );
}
