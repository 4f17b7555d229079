import {
  createSimulatedDevice,
  type DeviceState,
  type SimulatedDevice,
} from '../fakes/device';
import { DEVICE_STATE_KEY } from './browserStore';

declare global {
  interface Window {
    /** Set on the phone page, for the end-to-end tests. */
    simulatedDevice: SimulatedDevice;
  }
}

function loadState(): Partial<DeviceState> {
  return JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}');
}

/**
 * The state lives in localStorage, so it survives a reload, is shared by the
 * phone page and the panel, and is separate in each browser profile.
 */
export function createBrowserDevice(): SimulatedDevice {
  const device = createSimulatedDevice({
    deviceId: crypto.randomUUID(),
    ...loadState(),
  });
  const saveState = () =>
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(device.getState()));

  saveState();
  device.subscribe(saveState);
  window.addEventListener('storage', (event) => {
    if (event.key === DEVICE_STATE_KEY) {
      device.update(loadState());
    }
  });
  return device;
}
