import {skipToken} from '@reduxjs/toolkit/query';
import {useGetAlertQuery} from '../store/alertsApi';
import {useAppActive} from './useAppActive';

const pollIntervalMs = 5000;

/** Returns the server's alert `alertId`, polled while the app is in the foreground. */
export function useLiveAlert(alertId) {
  const pollingInterval = useAppActive() ? pollIntervalMs : 0;

  return useGetAlertQuery(alertId ?? skipToken, {pollingInterval}).currentData;
}
