import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once when the connection fails or ends, except after `Socket.close`. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The connection to the Florin server. */
export interface ApiTransport {
  /** Scheme and host, without a trailing slash. */
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  /** Opens a WebSocket to `path` on `baseUrl`. */
  openSocket(path: string, handlers: SocketHandlers): Socket;
}
