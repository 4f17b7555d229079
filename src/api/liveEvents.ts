import type { ApiTransport, Socket } from '../services';
import type { Schema } from './types';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export type LiveEvent = Schema<'LiveEvent'>;

interface LiveEventsOptions {
  transport: ApiTransport;
  getAccessToken(): string | undefined;
  /** Receives `ready` after each connection, then the server's events. */
  onEvent(event: LiveEvent): void;
  onDisconnect(): void;
}

/** Doubles with each failure, with jitter so that clients do not return together after a deployment. */
function calculateRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS
  );
  return (limitMs * (1 + Math.random())) / 2;
}

/** Keeps a WebSocket open until the returned function is called. */
export function connectLiveEvents(options: LiveEventsOptions): () => void {
  let socket: Socket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    socket = options.transport.openSocket('/events', {
      // The token is the first message, because proxies log URLs.
      onOpen() {
        socket.send(JSON.stringify({ accessToken: options.getAccessToken() }));
      },
      onMessage(text) {
        failureCount = 0;
        options.onEvent(JSON.parse(text));
      },
      onClose() {
        retryTimer = setTimeout(connect, calculateRetryDelayMs(failureCount));
        failureCount += 1;
        options.onDisconnect();
      },
    });
  }

  connect();
  return () => {
    clearTimeout(retryTimer);
    socket.close();
  };
}
