import axios, {AxiosError} from 'axios';

/** Behaves as a WebSocket whose connection attempt fails. */
class UnreachableWebSocket extends EventTarget {
  constructor() {
    super();
    setTimeout(() => {
      const event = new Event('close');
      this.onclose?.(event);
      this.dispatchEvent(event);
    });
  }

  close() {}
}

/**
 * Creates a `NetworkService` that cuts all traffic while `isOnline` is false.
 *
 * @param {object} state The result of `createDeviceState`.
 * @param {object} transports
 * @param {Function} [transports.httpAdapter] Defaults to that of axios.
 * @param {Function} [transports.createWebSocket] Defaults to a socket that never connects.
 */
export function createFakeNetwork(
  state,
  {
    httpAdapter = config => axios.getAdapter(axios.defaults.adapter)(config),
    createWebSocket = () => new UnreachableWebSocket(),
  },
) {
  function onChange(listener) {
    let wasOnline = state.get().isOnline;
    return state.subscribe(({isOnline}) => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  }

  function assertOnline(config) {
    if (!state.get().isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return {
    isOnline: async () => state.get().isOnline,
    onChange,
    async httpAdapter(config) {
      assertOnline(config);
      const response = await httpAdapter(config);
      assertOnline(config);
      return response;
    },
    createWebSocket(url, protocols) {
      if (!state.get().isOnline) {
        return new UnreachableWebSocket();
      }
      const socket = createWebSocket(url, protocols);
      const unsubscribe = onChange(() => socket.close());
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
