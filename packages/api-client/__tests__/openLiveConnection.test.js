import {openLiveConnection} from '../index.js';

function openConnection(options) {
  const sockets = [];
  const connection = openLiveConnection({
    baseUrl: 'https://api.test',
    token: 'token-1',
    onEvent: jest.fn(),
    createWebSocket(url) {
      sockets.push({url, send: jest.fn(), close: jest.fn()});
      return sockets.at(-1);
    },
    ...options,
  });
  return {connection, sockets};
}

beforeEach(() => jest.useFakeTimers());

test('the token travels in the first message and not in the URL', () => {
  const [socket] = openConnection().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.test/live');
  expect(JSON.parse(socket.send.mock.calls[0][0])).toEqual({
    type: 'authenticate',
    token: 'token-1',
  });
});

test('a dropped connection reconnects within a second', () => {
  const {sockets} = openConnection();

  sockets[0].onclose({code: 1006});
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('a refused token stops the reconnection', () => {
  const onUnauthorized = jest.fn();
  const {sockets} = openConnection({onUnauthorized});

  sockets[0].onclose({code: 4401});
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('close cancels a pending reconnection', () => {
  const {connection, sockets} = openConnection();
  sockets[0].onclose({code: 1006});

  connection.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('a socket that opens after close is closed without authenticating', () => {
  const {connection, sockets} = openConnection();
  const [socket] = sockets;
  connection.close();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(socket.send).not.toHaveBeenCalled();
});
