import {createEmitter} from '../../app/src/services/createEmitter';

/**
 * Creates a `PushGateway` that replays the messages of an in-memory store.
 *
 * @param {object} options
 * @param {(userId: string) => Promise<object[]>} options.listMessages Every message for the user, oldest first.
 * @param {import('../../app/src/services/deviceServices').KeyValueStorage} options.storage
 * @param {number} [options.pollIntervalMs] Without it, only `fetchMessages` delivers.
 * @returns {import('../../app/src/services/deviceServices').PushGateway}
 */
export function createFakePushGateway({listMessages, storage, pollIntervalMs}) {
  const messages = createEmitter();
  let registeredUserId = null;
  let pollTimer;
  let delivery = Promise.resolve();

  async function deliverMessages() {
    const userId = registeredUserId;
    if (!userId) {
      return;
    }
    const key = `fakePush.deliveredIds.${userId}`;
    const stored = await listMessages(userId);
    const deliveredIds = JSON.parse(await storage.getItem(key));
    await storage.setItem(key, JSON.stringify(stored.map(({id}) => id)));
    // The first fetch on a device skips the history, as the real gateway does.
    const pending = deliveredIds
      ? stored.filter(({id}) => !deliveredIds.includes(id))
      : [];
    for (const message of pending) {
      await messages.emit(message);
    }
  }

  function fetchMessages() {
    // An unreachable store is retried by the next poll.
    delivery = delivery.then(deliverMessages).catch(() => {});
    return delivery;
  }

  async function unregister() {
    registeredUserId = null;
    clearInterval(pollTimer);
  }

  return {
    async register({userId}) {
      clearInterval(pollTimer);
      registeredUserId = userId;
      if (pollIntervalMs) {
        pollTimer = setInterval(fetchMessages, pollIntervalMs);
      }
      await fetchMessages();
    },
    unregister,
    onMessage: messages.subscribe,
    fetchMessages,
  };
}
