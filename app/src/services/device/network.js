import NetInfo from '@react-native-community/netinfo';

// An unknown state counts as online, so that the request is attempted.
const isOnline = state => state.isConnected !== false;

/**
 * Reports whether the phone has a connection. Whether the server is reachable
 * is left to each request's own timeout.
 *
 * @param {string} apiUrl
 * @returns {import('../deviceServices').NetworkService}
 */
export function createNetworkService(apiUrl) {
  // By default NetInfo polls a Google URL, also in the background.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  return {
    isOnline: async () => isOnline(await NetInfo.fetch()),
    onChange(listener) {
      let wasOnline;
      return NetInfo.addEventListener(state => {
        // NetInfo's first event is the state at the time of subscription.
        const hasChanged = wasOnline === !isOnline(state);
        wasOnline = isOnline(state);
        if (hasChanged) {
          listener(wasOnline);
        }
      });
    },
    httpAdapter: 'xhr',
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
  };
}
