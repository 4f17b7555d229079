import { createContext, useContext, useSyncExternalStore } from 'react';
import { createSimulatedDevice } from '../fakes/device';

export const DeviceContext = createContext(createSimulatedDevice());

export function useDevice() {
  const device = useContext(DeviceContext);
  const state = useSyncExternalStore(device.subscribe, device.getState);
  return { state, updateDevice: device.update };
}
