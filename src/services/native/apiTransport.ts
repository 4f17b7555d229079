import axios from 'axios';
import type { ApiTransport } from '../api';

export function createApiTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket(path, handlers) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      // A failed connection also fires `close`, so `error` needs no handler.
      socket.onclose = () => handlers.onClose();
      return {
        send: (text) => socket.send(text),
        close() {
          socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
