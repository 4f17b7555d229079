import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { PhoneSafeArea } from '../PhoneSafeArea';
import { createBrowserDevice } from './browserDevice';
import { createPreviewServices } from './createPreviewServices';

export function renderPhone(): void {
  const device = createBrowserDevice();
  window.simulatedDevice = device;

  createRoot(document.getElementById('root')!).render(
    <PhoneSafeArea>
      <App services={createPreviewServices(device)} />
    </PhoneSafeArea>
  );
}
