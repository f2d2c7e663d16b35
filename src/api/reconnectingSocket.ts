const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface SocketOptions {
  url: string;
  /** Sent as the first message, which keeps it out of the URL and of access logs. */
  token: string;
  onMessage(json: string): void;
  onUnauthorized(): void;
}

/** Exponential, with jitter so that a server restart does not bring every phone back at once. */
function getReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Keeps an authenticated WebSocket open. Returns the function that closes it. */
export function openReconnectingSocket(options: SocketOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(options.url);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      options.onMessage(data);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        options.onUnauthorized();
      } else {
        reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount++));
      }
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    // Android ignores `close` on a socket that is still connecting, so it is closed once it opens.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
