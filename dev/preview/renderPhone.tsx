import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../src/AppRoot';
import { PhoneSafeArea } from '../PhoneSafeArea';
import { createBrowserDevice } from './browserDevice';
import { createPreviewServices } from './createPreviewServices';

export function renderPhone(): void {
  const device = createBrowserDevice();
  window.simulatedDevice = device;

  createRoot(document.getElementById('root')!).render(
    <PhoneSafeArea>
      <AppRoot services={createPreviewServices(device)} />
    </PhoneSafeArea>
  );
}
