import {v4 as createUuid} from 'uuid';
import {createOutboxSender} from './createOutboxSender';
import {listFiles} from './deliverItem';
import {createOutboxStore, outboxBackupKey} from './outboxStore';

/** How long `submit` waits for the first attempt before it returns `waiting`. */
export const submitTimeoutMs = 5000;

/** Smaller changes are latency and the 1 s resolution of the Date header. */
const minClockOffsetChangeMs = 10_000;

/**
 * @typedef {import('./outboxStore').OutboxEntry} OutboxEntry
 * @typedef {import('./outboxStore').OutboxItem} OutboxItem
 * @typedef {ReturnType<typeof createOutbox>} Outbox
 */

/**
 * Creates the durable queue of one user's writes. Create one per process, and
 * call `activate` before anything else. See docs/offline.md.
 *
 * @param {object} dependencies
 * @param {import('../deviceServices').Device} dependencies.device
 * @param {import('@saaf/api-client').ApiClient} dependencies.api
 * @param {(item: OutboxItem, result: object) => unknown} [dependencies.onDelivered]
 *   Called with the response body, before the item is removed.
 */
export function createOutbox({device, api, onDelivered}) {
  const {files, storage} = device;
  const store = createOutboxStore(storage);
  const sender = createOutboxSender({store, api, files, completeItem});

  const getServerTimeMs = () => Date.now() + store.getState().clockOffsetMs;

  async function discard(itemId) {
    const {items} = await store.removeItem(itemId);
    const itemFiles = items.filter(({id}) => id === itemId).flatMap(listFiles);
    // A file that cannot be deleted now is deleted at sign-out.
    await Promise.allSettled(itemFiles.map(file => files.deleteFile(file)));
  }

  async function completeItem(item, result) {
    await onDelivered?.(item, result);
    await discard(item.id);
  }

  /**
   * Makes `userId` the owner and allows sending, also after a 401. The items and
   * files of any other user are erased.
   */
  async function activate(userId) {
    sender.pause();
    // The same user needs no write, so that the app opens on a full disk.
    const previousState = await store.update(state =>
      state.userId === userId ? null : {userId, items: []},
    );
    if (previousState.userId && previousState.userId !== userId) {
      await files.deleteAllFiles();
    }
    sender.resume();
  }

  /** Erases every item and every stored file, and stops sending. */
  async function clear() {
    sender.pause();
    await store.update(() => ({userId: null, items: []}));
    await storage.removeItem(outboxBackupKey);
    await files.deleteAllFiles();
  }

  /** @param {OutboxEntry} entry */
  async function storeEntry(entry) {
    const item = {
      ...entry,
      id: createUuid(),
      capturedAt: new Date(getServerTimeMs()).toISOString(),
      attempts: 0,
      uploadedUrls: {},
    };
    await store.addItem(item);
    return item;
  }

  /**
   * Persists `entry` and starts sending. The outbox owns its files from then on.
   *
   * @param {OutboxEntry} entry
   * @returns {Promise<OutboxItem>} Rejects if `entry` could not be persisted.
   */
  async function enqueue(entry) {
    const item = await storeEntry(entry);
    sender.sendDue();
    return item;
  }

  function waitForOutcome(itemId) {
    return new Promise(resolve => {
      const timerId = setTimeout(finish, submitTimeoutMs, {status: 'waiting'});
      const unsubscribe = sender.onOutcome(outcome => {
        if (outcome.itemId === itemId) {
          finish(outcome);
        }
      });
      function finish(outcome) {
        clearTimeout(timerId);
        unsubscribe();
        resolve(outcome);
      }
    });
  }

  /**
   * Enqueues `entry` for a form, and waits up to `submitTimeoutMs` for the first
   * attempt. If that is refused, the item is removed, its files return to the
   * caller, and the promise rejects with the cause.
   *
   * @param {OutboxEntry} entry
   * @param {{onStored?: () => void}} [options] `onStored` is called as soon as
   *   `entry` is durable.
   * @returns {Promise<{status: 'sent' | 'waiting', itemId: string, result?: object}>}
   */
  async function submit(entry, {onStored} = {}) {
    const {id: itemId} = await storeEntry(entry);
    onStored?.();
    const firstOutcome = waitForOutcome(itemId);
    sender.sendDue();
    const {status, result, error} = await firstOutcome;
    if (status === 'refused') {
      await store.removeItem(itemId);
      throw error;
    }
    return {status, itemId, result};
  }

  /** Sends a refused item again, unchanged. */
  async function retry(itemId) {
    await store.updateItem(itemId, {error: undefined, attempts: 0});
    sender.sendAll();
  }

  /** Updates the clock offset from the Date header of a response. */
  async function recordServerTime(serverTimeMs) {
    const clockOffsetMs = serverTimeMs - Date.now();
    const changeMs = Math.abs(clockOffsetMs - store.getState().clockOffsetMs);
    if (changeMs >= minClockOffsetChangeMs) {
      // If the write fails, the next response repeats it.
      await store.update(() => ({clockOffsetMs})).catch(() => {});
    }
  }

  return {
    activate,
    clear,
    enqueue,
    submit,
    retry,
    /** Removes an item and deletes its files. */
    discard,
    /** Removes an item for editing. The caller owns its files from then on. */
    release: store.removeItem,
    recordServerTime,
    getServerTimeMs,
    /** @type {() => OutboxItem[]} */
    getItems: () => store.getState().items,
    subscribe: store.subscribe,
    sendDue: sender.sendDue,
    sendAll: sender.sendAll,
    getNextAttemptAtMs: sender.getNextAttemptAtMs,
    onOutcome: sender.onOutcome,
  };
}
