import {AppState} from 'react-native';

/**
 * Sends the outbox now, on reconnect, on foreground, and whenever a backoff
 * elapses. No timer runs while the app is in the background.
 *
 * @param {import('./createOutbox').Outbox} outbox
 * @param {import('../deviceServices').NetworkService} network
 * @returns {() => void} Stops the scheduler.
 */
export function startOutboxScheduler(outbox, network) {
  let timerId;

  function scheduleNextAttempt() {
    clearTimeout(timerId);
    const nextAttemptAtMs = outbox.getNextAttemptAtMs();
    if (nextAttemptAtMs !== null && AppState.currentState !== 'background') {
      const delayMs = Math.max(nextAttemptAtMs - Date.now(), 0);
      timerId = setTimeout(sendDueItems, delayMs);
    }
  }

  function sendDueItems() {
    outbox.sendDue();
    // A timer can fire just before `Date.now()` reaches the due time.
    if (outbox.getNextAttemptAtMs() > Date.now()) {
      scheduleNextAttempt();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      outbox.sendAll();
    } else {
      scheduleNextAttempt();
    }
  });
  const unsubscribeNetwork = network.onChange(isOnline => {
    if (isOnline) {
      outbox.sendAll();
    }
  });
  const unsubscribeOutcomes = outbox.onOutcome(scheduleNextAttempt);
  outbox.sendAll();

  return () => {
    clearTimeout(timerId);
    appStateSubscription.remove();
    unsubscribeNetwork();
    unsubscribeOutcomes();
  };
}
