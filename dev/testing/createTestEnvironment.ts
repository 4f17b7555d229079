import type { Photo, Services } from '../../src/services';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  createSimulatedDevice,
  getDeviceTime,
  type DeviceState,
  type SimulatedDevice,
} from '../fakes/device';
import { createMemoryStore, type MemoryStore } from '../fakes/memoryStore';
import { createTestServer, type TestServer } from '../testServer';
import { TextDatePicker } from './TextDatePicker';

export interface TestEnvironment {
  device: SimulatedDevice;
  server: TestServer;
  services: Services;
  credentialStore: MemoryStore;
  storage: MemoryStore;
}

export interface TestEnvironmentOptions {
  device?: Partial<DeviceState>;
  /** The RFC 3339 time that the device and server clocks start from. */
  now?: string;
  /** Replaces default routes before the first request. */
  routes?(server: TestServer): void;
  services?: Partial<Services>;
}

const ONE_PIXEL_PHOTO: Photo = {
  mimeType: 'image/png',
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
};

export function createTestEnvironment(
  options: TestEnvironmentOptions = {}
): TestEnvironment {
  const device = createSimulatedDevice({
    clockOffsetMs: options.now ? Date.parse(options.now) - Date.now() : 0,
    ...options.device,
  });
  const server = createTestServer({ now: () => getDeviceTime(device) });
  options.routes?.(server);

  const credentialStore = createMemoryStore();
  const storage = createMemoryStore();
  const fakes = createFakeServices(device, {
    api: server.transport,
    biometricKeyStore: createMemoryStore(),
    createPhoto: () => ONE_PIXEL_PHOTO,
    credentialStore,
    DatePicker: TextDatePicker,
    storage,
  });
  const services = { ...fakes, ...options.services };
  return { device, server, services, credentialStore, storage };
}
