import { createRoot } from 'react-dom/client';
import '../panel/panel.css';
import { Simulator } from '../panel/Simulator';
import { createBrowserDevice } from './browserDevice';

createRoot(document.getElementById('root')!).render(
  <Simulator device={createBrowserDevice()} />
);
