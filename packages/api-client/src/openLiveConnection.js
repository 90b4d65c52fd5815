const unauthenticatedCloseCode = 4401;
const minReconnectDelayMs = 1000;
const maxReconnectDelayMs = 30_000;

/** Exponential backoff with jitter, so that clients do not return at once. */
function getReconnectDelayMs(failureCount) {
  const ceilingMs = Math.min(
    minReconnectDelayMs * 2 ** failureCount,
    maxReconnectDelayMs,
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}

/**
 * Opens the server's WebSocket and reconnects until `close` is called. Events
 * sent while disconnected are not replayed: refetch in `onConnectionChange`.
 *
 * @param {object} options
 * @param {string} options.baseUrl The absolute HTTP address of the API.
 * @param {string} options.token
 * @param {(event: {type: string}) => void} options.onEvent
 * @param {(isConnected: boolean) => void} [options.onConnectionChange]
 * @param {() => void} [options.onUnauthorized] The connection stays closed.
 * @param {(url: string) => WebSocket} [options.createWebSocket]
 * @returns {{close: () => void}}
 */
export function openLiveConnection({
  baseUrl,
  token,
  onEvent,
  onConnectionChange,
  onUnauthorized,
  createWebSocket = url => new WebSocket(url),
}) {
  let socket;
  let reconnectTimerId;
  let failureCount = 0;

  function handleMessage({data}) {
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      failureCount = 0;
      onConnectionChange?.(true);
      return;
    }
    onEvent(event);
  }

  function handleClose({code}) {
    if (code === unauthenticatedCloseCode) {
      onUnauthorized?.();
    } else {
      reconnectTimerId = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    }
    onConnectionChange?.(false);
  }

  function connect() {
    socket = createWebSocket(`${baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () =>
      socket.send(JSON.stringify({type: 'authenticate', token}));
    socket.onmessage = handleMessage;
    // A close event follows every error, and reconnects.
    socket.onerror = () => {};
    socket.onclose = handleClose;
  }

  connect();
  return {
    close() {
      clearTimeout(reconnectTimerId);
      // React Native on Android ignores `close` until the socket is open.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
