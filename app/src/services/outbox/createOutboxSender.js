import {createEmitter} from '../createEmitter';
import {createLock} from '../createLock';
import {deliverItem} from './deliverItem';
import {
  getRetryDelayMs,
  isPermanentError,
  listSendableItems,
  slowUploadTimeoutMs,
} from './retryPolicy';

/**
 * @typedef {import('./outboxStore').OutboxItem} OutboxItem
 *
 * @typedef {object} AttemptOutcome
 * @property {string} itemId
 * @property {'sent' | 'waiting' | 'refused'} status
 * @property {object} [result] The response body, if `status` is `sent`.
 * @property {Error} [error] The cause, if `status` is `refused`.
 */

/**
 * Sends the items of `store`, one at a time. All callers share one lock, so the
 * foreground and the background task never send the same item concurrently.
 *
 * @param {object} dependencies
 * @param {ReturnType<import('./outboxStore').createOutboxStore>} dependencies.store
 * @param {import('@saaf/api-client').ApiClient} dependencies.api
 * @param {import('../deviceServices').FileService} dependencies.files
 * @param {(item: OutboxItem, result: object) => Promise<void>} dependencies.completeItem
 *   Removes a delivered item from `store`.
 */
export function createOutboxSender({store, api, files, completeItem}) {
  const runExclusive = createLock();
  const outcomes = createEmitter();
  const retryAtMsByItemId = new Map();
  const timedOutItemIds = new Set();
  /** `null` while paused. */
  let abortController = null;

  const getRetryAtMs = item => retryAtMsByItemId.get(item.id) ?? 0;
  const listCandidates = () =>
    abortController ? listSendableItems(store.getState().items) : [];
  const findDueItem = () =>
    listCandidates().find(item => getRetryAtMs(item) <= Date.now());

  function pause() {
    abortController?.abort();
    abortController = null;
  }

  async function recordFailure(item, error) {
    if (error.code === 'unauthenticated') {
      pause();
      return {status: 'waiting'};
    }
    if (error.code === 'timeout') {
      timedOutItemIds.add(item.id);
    }
    const attempts = item.attempts + 1;
    retryAtMsByItemId.set(item.id, Date.now() + getRetryDelayMs(attempts));
    if (!isPermanentError(error)) {
      await store.updateItem(item.id, {attempts});
      return {status: 'waiting'};
    }
    const {code, params = {}} = error;
    await store.updateItem(item.id, {attempts, error: {code, params}});
    return {status: 'refused', error};
  }

  async function attemptDelivery(item) {
    const {signal} = abortController;
    const saveUrls = uploadedUrls => store.updateItem(item.id, {uploadedUrls});
    const uploadTimeoutMs = timedOutItemIds.has(item.id)
      ? slowUploadTimeoutMs
      : undefined;
    try {
      const result = await deliverItem(item, {
        api,
        files,
        signal,
        uploadTimeoutMs,
        saveUrls,
      });
      if (!signal.aborted) {
        await completeItem(item, result);
      }
      return {status: 'sent', result};
    } catch (error) {
      // `recordFailure` rejects only if storage does. The item then keeps its
      // previous stored state, and is retried.
      return signal.aborted
        ? {status: 'waiting'}
        : recordFailure(item, error).catch(() => ({status: 'waiting'}));
    }
  }

  async function sendDueItems() {
    for (let item = findDueItem(); item; item = findDueItem()) {
      outcomes.emit({itemId: item.id, ...(await attemptDelivery(item))});
    }
  }

  return {
    /** Aborts the current request, and sends nothing until `resume`. */
    pause,
    resume() {
      abortController ??= new AbortController();
    },
    /** Sends the items whose backoff has elapsed. Never rejects. */
    sendDue: () => runExclusive(sendDueItems),
    /** Sends every waiting item, whatever its backoff. Never rejects. */
    sendAll: () =>
      runExclusive(() => {
        retryAtMsByItemId.clear();
        return sendDueItems();
      }),
    /** Returns when the next item is due, or `null` if none is waiting. */
    getNextAttemptAtMs() {
      const retryTimesMs = listCandidates().map(getRetryAtMs);
      return retryTimesMs.length > 0 ? Math.min(...retryTimesMs) : null;
    },
    /** @type {(listener: (outcome: AttemptOutcome) => void) => () => void} */
    onOutcome: outcomes.subscribe,
  };
}
