import type { ApiTransport, Services, SharedFile } from '../../src/services';
import { createApiTransport } from '../../src/services/native/apiTransport';
import { createFakeServices } from '../fakes/createFakeServices';
import type { SimulatedDevice } from '../fakes/device';
import { apiUrl } from './apiUrl';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  BIOMETRIC_KEY_PREFIX,
  createBrowserStore,
  CREDENTIAL_PREFIX,
  STORAGE_PREFIX,
} from './browserStore';
import { drawPhoto } from './drawPhoto';

function trackCurrentUser(
  transport: ApiTransport,
  device: SimulatedDevice
): ApiTransport {
  return {
    ...transport,
    async httpAdapter(config) {
      const response = await transport.httpAdapter(config);
      if (config.method === 'get' && config.url?.endsWith('/me')) {
        const { data } = response;
        const user = typeof data === 'string' ? JSON.parse(data) : data;
        device.update({ currentUserId: user.id ?? null });
      }
      return response;
    },
  };
}

function downloadFile({ fileName, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  const blob = new Blob([Uint8Array.from(content)], { type: mimeType });
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export function createPreviewServices(device: SimulatedDevice): Services {
  const fakes = createFakeServices(device, {
    api: trackCurrentUser(createApiTransport(apiUrl), device),
    biometricKeyStore: createBrowserStore(BIOMETRIC_KEY_PREFIX),
    createPhoto: drawPhoto,
    credentialStore: createBrowserStore(CREDENTIAL_PREFIX),
    DatePicker: BrowserDatePicker,
    storage: createBrowserStore(STORAGE_PREFIX),
  });

  return {
    ...fakes,
    share: {
      ...fakes.share,
      shareFile(file) {
        downloadFile(file);
        return fakes.share.shareFile(file);
      },
    },
  };
}
