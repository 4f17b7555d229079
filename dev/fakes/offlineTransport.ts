import { AxiosError } from 'axios';
import type { ApiTransport, SocketHandlers } from '../../src/services';
import { subscribeToField, type SimulatedDevice } from './device';

/** Makes requests fail and sockets close while the simulated device is offline. */
export function addOfflineSwitch(
  transport: ApiTransport,
  device: SimulatedDevice
): ApiTransport {
  function openSocket(path: string, handlers: SocketHandlers) {
    if (!device.getState().isOnline) {
      const timer = setTimeout(handlers.onClose);
      return { send() {}, close: () => clearTimeout(timer) };
    }
    const unsubscribe = subscribeToField(device, 'isOnline', () => {
      close();
      handlers.onClose();
    });
    const socket = transport.openSocket(path, {
      ...handlers,
      onClose() {
        unsubscribe();
        handlers.onClose();
      },
    });
    function close() {
      unsubscribe();
      socket.close();
    }
    return { send: socket.send, close };
  }

  return {
    baseUrl: transport.baseUrl,
    async httpAdapter(config) {
      if (!device.getState().isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return transport.httpAdapter(config);
    },
    openSocket,
  };
}
