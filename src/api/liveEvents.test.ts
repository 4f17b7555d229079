import type { SocketHandlers } from '../services';
import { connectLiveEvents } from './liveEvents';

function connect() {
  const connections: SocketHandlers[] = [];
  const send = jest.fn();
  const openSocket = jest.fn((_path: string, handlers: SocketHandlers) => {
    connections.push(handlers);
    return { send, close() {} };
  });
  const disconnect = connectLiveEvents({
    transport: { baseUrl: '', httpAdapter: jest.fn(), openSocket },
    getAccessToken: () => 'token',
    onEvent() {},
    onDisconnect() {},
  });
  const getConnection = () => connections.at(-1)!;

  /** Closes the connection and returns the time until the next one opens. */
  function measureRetryDelayMs() {
    const closedAtMs = Date.now();
    getConnection().onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  return { openSocket, send, disconnect, getConnection, measureRetryDelayMs };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('connectLiveEvents', () => {
  it('sends the token as the first message and not in the URL', () => {
    const { openSocket, send, getConnection } = connect();

    getConnection().onOpen();

    expect(openSocket).toHaveBeenCalledWith('/events', expect.anything());
    expect(send).toHaveBeenCalledWith('{"accessToken":"token"}');
  });

  it('doubles the retry delay up to 30 seconds', () => {
    const { measureRetryDelayMs } = connect();

    const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
  });

  it('resets the retry delay once the server accepts a connection', () => {
    const { measureRetryDelayMs, getConnection } = connect();
    measureRetryDelayMs();
    measureRetryDelayMs();

    getConnection().onMessage('{"type":"ready"}');

    expect(measureRetryDelayMs()).toBe(1000);
  });

  it('cancels a scheduled retry on disconnect', () => {
    const { openSocket, disconnect, getConnection } = connect();
    getConnection().onClose();

    disconnect();
    jest.runAllTimers();

    expect(openSocket).toHaveBeenCalledTimes(1);
  });
});
