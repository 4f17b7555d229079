import { createApiTransport } from './apiTransport';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));

class FakeWebSocket {
  static latest: FakeWebSocket;
  onmessage?: (event: { data: string }) => void;
  onclose?: (() => void) | null;

  constructor(readonly url: string) {
    FakeWebSocket.latest = this;
  }

  close() {
    this.onclose?.();
  }
}

function openSocket() {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  const handlers = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const transport = createApiTransport('https://api.example.com');
  const socket = transport.openSocket('/events', handlers);
  return { socket, handlers, connection: FakeWebSocket.latest };
}

it('uses TLS for the socket of an HTTPS server', () => {
  expect(openSocket().connection.url).toBe('wss://api.example.com/events');
});

it('passes on the text of a message', () => {
  const { connection, handlers } = openSocket();

  connection.onmessage?.({ data: '{}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{}');
});

it('reports a connection that the server closed', () => {
  const { connection, handlers } = openSocket();

  connection.close();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

it('does not report a connection that the app closed', () => {
  const { socket, handlers } = openSocket();

  socket.close();

  expect(handlers.onClose).not.toHaveBeenCalled();
});
