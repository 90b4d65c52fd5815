import {createEmitter} from '../createEmitter';
import {createLock} from '../createLock';

/** Separate from the cache, so that no cache reset can erase unsent items. */
const outboxStorageKey = 'saaf.outbox';

/** Receives a stored value that this version of the app cannot parse. */
export const outboxBackupKey = 'saaf.outbox.backup';

const formatVersion = 1;

/**
 * @typedef {import('../deviceServices').StoredFile} StoredFile
 *
 * @typedef {object} OutboxEntry
 * @property {'report' | 'rating' | 'task_update' | 'shift'} kind
 * @property {object} payload See `outboxRequests.js` for the fields of each kind.
 * @property {StoredFile[]} [photos]
 * @property {StoredFile & {durationMs: number}} [voiceNote]
 *
 * @typedef {object} DeliveryState
 * @property {string} id Sent as the `Idempotency-Key`.
 * @property {string} capturedAt RFC 3339, corrected to the server's clock.
 * @property {number} attempts The number of failed delivery attempts.
 * @property {Record<string, string>} uploadedUrls Media URLs by file path.
 * @property {{code: string, params: object}} [error] Why the item was refused.
 *   An item with an error is not retried.
 *
 * @typedef {OutboxEntry & DeliveryState} OutboxItem
 *
 * @typedef {object} OutboxState
 * @property {?string} userId The owner of `items`.
 * @property {number} clockOffsetMs Server clock minus device clock.
 * @property {OutboxItem[]} items Oldest first.
 */

/** @type {OutboxState} */
const emptyState = {userId: null, clockOffsetMs: 0, items: []};

function parseState(storedValue) {
  try {
    const {version, ...state} = JSON.parse(storedValue);
    return version === formatVersion ? state : null;
  } catch {
    return null;
  }
}

async function readState(storage) {
  const storedValue = await storage.getItem(outboxStorageKey);
  if (storedValue === null) {
    return emptyState;
  }
  const state = parseState(storedValue);
  if (!state) {
    await storage.setItem(outboxBackupKey, storedValue);
  }
  return state ?? emptyState;
}

/**
 * Holds the outbox state. A change is visible only after it has been written,
 * and nothing is written until the stored value has been read.
 *
 * @param {import('../deviceServices').KeyValueStorage} storage
 */
export function createOutboxStore(storage) {
  const runExclusive = createLock();
  const changes = createEmitter();
  let state = null;

  /** @param {(state: OutboxState) => ?Partial<OutboxState>} getChanges With `null`, nothing is written. */
  const update = getChanges =>
    runExclusive(async () => {
      const previousState = state ?? (await readState(storage));
      const stateChanges = getChanges(previousState);
      const nextState = {...previousState, ...stateChanges};
      if (stateChanges) {
        await storage.setItem(
          outboxStorageKey,
          JSON.stringify({version: formatVersion, ...nextState}),
        );
      }
      state = nextState;
      changes.emit();
      return previousState;
    });

  return {
    /** Resolves to the state before the change. */
    update,
    subscribe: changes.subscribe,
    getState: () => state ?? emptyState,
    addItem: item => update(({items}) => ({items: [...items, item]})),
    updateItem: (id, itemChanges) =>
      update(({items}) => ({
        items: items.map(item =>
          item.id === id ? {...item, ...itemChanges} : item,
        ),
      })),
    removeItem: id =>
      update(({items}) => ({items: items.filter(item => item.id !== id)})),
  };
}
