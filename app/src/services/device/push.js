import {createApiClient, openLiveConnection} from '@saaf/api-client';
import {createEmitter} from '../createEmitter';
import {createLock} from '../createLock';

const getPositionKey = userId => `device.pushPosition.${userId}`;

/**
 * Creates the `PushGateway`. It reads the server's notification feed from a
 * persisted position: whenever the WebSocket signals news in the foreground,
 * and whenever the background task calls `fetchMessages`.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('../deviceServices').NetworkService} options.network
 * @param {import('../deviceServices').KeyValueStorage} options.storage
 * @param {import('react-native').AppState} options.appState
 * @returns {import('../deviceServices').PushGateway}
 */
export function createPushGateway({apiUrl, network, storage, appState}) {
  const messages = createEmitter();
  let session = null;
  let connection = null;
  const runExclusive = createLock();

  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => session?.token,
    adapter: network.httpAdapter,
  });

  async function deliverPendingMessages() {
    const userId = session?.userId;
    if (!userId) {
      return;
    }
    const storedPosition = await storage.getItem(getPositionKey(userId));
    // After a sign-in, earlier notifications are history and are skipped.
    const isHistory = storedPosition === null;
    let feed = {position: Number(storedPosition), hasMore: true};
    while (feed.hasMore) {
      feed = await api.getNotificationFeed({query: {after: feed.position}});
      if (session?.userId !== userId) {
        return;
      }
      for (const message of isHistory ? [] : feed.items) {
        // A listener that fails must not make the others receive it again.
        await Promise.allSettled([messages.emit(message)]);
      }
      if (!isHistory || !feed.hasMore) {
        await storage.setItem(getPositionKey(userId), String(feed.position));
      }
    }
  }

  function fetchMessages() {
    // Deliveries run one at a time. The next one resumes after a failure.
    return runExclusive(deliverPendingMessages).catch(() => {});
  }

  function resetConnection() {
    connection?.close();
    connection = null;
    if (session && appState.currentState !== 'background') {
      connection = openLiveConnection({
        baseUrl: apiUrl,
        token: session.token,
        createWebSocket: network.createWebSocket,
        onConnectionChange: isConnected => isConnected && fetchMessages(),
        onEvent: event => event.type === 'notification' && fetchMessages(),
      });
    }
  }

  appState.addEventListener('change', resetConnection);
  network.onChange(isOnline => isOnline && resetConnection());

  return {
    async register(newSession) {
      session = newSession;
      resetConnection();
      await fetchMessages();
    },
    async unregister() {
      const userId = session?.userId;
      session = null;
      resetConnection();
      await storage.removeItem(getPositionKey(userId));
    },
    onMessage: messages.subscribe,
    fetchMessages,
  };
}
