import {useApiQuery} from './useApi';

/** Polling covers a network that blocks WebSockets: an alert must not be missed. */
export const alertPollOptions = {
  refetchInterval: 30_000,
  refetchIntervalInBackground: true,
};

/** Loads the newest emergency alerts that nobody has acknowledged. */
export function useOpenAlerts() {
  return useApiQuery(
    'listAlerts',
    {query: {isAcknowledged: false}},
    alertPollOptions,
  );
}
