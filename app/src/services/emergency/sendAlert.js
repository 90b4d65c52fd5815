import {AppState} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {formatSosMessage} from './alertTarget';

/** How long after the countdown the gateway has to accept the server's SMS. */
export const deliveryTimeoutMs = 15_000;
const pollIntervalMs = 1000;
/** A deadline that is noticed later than this passed while the app was suspended. */
const maxTimerDelayMs = 2000;
const finalPollTimeoutMs = 3000;

/**
 * @typedef {object} AlertResult
 * @property {'sent' | 'limited' | 'composer' | 'failed'} outcome
 * @property {string} [alertId] The server's alert; for `limited`, the previous one.
 * @property {object} [alert] The last known state of that alert.
 * @property {{to: string, body: string}} [message] What the composer was opened with.
 */

const sleep = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Polls until delivery is no longer pending, or `signal` aborts. A failed poll is repeated. */
async function waitForDelivery(apiClient, createdAlert, {signal, deadlineMs}) {
  const pollAlert = options =>
    apiClient
      .getAlert({path: {id: createdAlert.id}, ...options})
      .catch(() => createdAlert);
  let alert = createdAlert;
  while (alert.deliveryStatus === 'pending' && !signal.aborted) {
    await sleep(pollIntervalMs);
    alert = await pollAlert({signal});
  }
  const wasSuspended = Date.now() > deadlineMs + maxTimerDelayMs;
  return alert.deliveryStatus === 'pending' && wasSuspended
    ? pollAlert({timeoutMs: finalPollTimeoutMs})
    : alert;
}

async function waitForForeground() {
  if (AppState.currentState !== 'background') {
    return;
  }
  await new Promise(resolve => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function sendThroughServer(apiClient, {position, center}, deadlineMs) {
  const controller = new AbortController();
  const {signal} = controller;
  const timer = setTimeout(() => controller.abort(), deadlineMs - Date.now());
  try {
    const createdAlert = await apiClient.createAlert({
      body: position ?? {helpCenterId: center?.id},
      idempotencyKey: createUuid(),
      signal,
    });
    const alert = await waitForDelivery(apiClient, createdAlert, {
      signal,
      deadlineMs,
    });
    return {
      outcome: alert.deliveryStatus === 'sent' ? 'sent' : 'failed',
      alertId: alert.id,
      alert,
    };
  } catch (error) {
    return error.code === 'alert_limit_reached'
      ? {outcome: 'limited', alertId: error.params.alertId}
      : {outcome: 'failed'};
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Sends an alert through the server if `canUseServer`, and opens the SMS composer unless the
 * gateway has accepted it by `deadlineMs`. It never uses the outbox, and never rejects.
 * @returns {Promise<AlertResult>}
 */
export async function sendAlert(
  {target, canUseServer, deadlineMs, localTime},
  {apiClient, sms},
) {
  const result = canUseServer
    ? await sendThroughServer(apiClient, target, deadlineMs)
    : {outcome: 'failed'};
  const center = result.alert?.helpCenter ?? target.center;
  if (result.outcome !== 'failed' || !center) {
    return result;
  }
  const message = {
    to: center.smsNumber,
    body: formatSosMessage(target.position, localTime),
  };
  // From the background, the composer would be refused or would cover a call.
  await waitForForeground();
  return sms.openComposer(message).then(
    () => ({...result, outcome: 'composer', message}),
    () => result,
  );
}
