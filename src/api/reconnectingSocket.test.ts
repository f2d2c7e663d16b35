import { openReconnectingSocket } from './reconnectingSocket';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }
}

function openSocket() {
  const listener = { onMessage: jest.fn(), onUnauthorized: jest.fn() };
  const close = openReconnectingSocket({ url: 'ws://127.0.0.1', token: 'secret', ...listener });
  return { ...listener, close };
}

/** Drops the connection, and returns the delay before the next one. */
function measureReconnectDelay(): number {
  const startTime = Date.now();
  sockets.at(-1)!.onclose!({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

it('sends the token as the first message', () => {
  openSocket();

  sockets[0]!.onopen!();

  expect(sockets[0]!.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('doubles the reconnect delay up to a minute', () => {
  openSocket();

  expect(Array.from({ length: 8 }, measureReconnectDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

it('resets the reconnect delay after a message', () => {
  openSocket();
  measureReconnectDelay();

  sockets[1]!.onmessage!({ data: '{}' });

  expect(measureReconnectDelay()).toBe(1000);
});

it('reports close code 4401 and does not reconnect', () => {
  const { onUnauthorized } = openSocket();

  sockets[0]!.onclose!({ code: 4401 });
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('cancels a scheduled reconnect when closed', () => {
  const { close } = openSocket();
  sockets[0]!.onclose!({ code: 1006 });

  close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('sends no token on a socket that opens after it was closed', () => {
  openSocket().close();

  sockets[0]!.onopen!();

  expect(sockets[0]!.send).not.toHaveBeenCalled();
});
