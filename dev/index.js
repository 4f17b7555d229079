import Config from 'react-native-config';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { registerApp } from '../src/services/native/registerApp';
import { createFakeBilling } from './fakes/billing';
import { createSimulatedDevice } from './fakes/device';

const apiUrl = Config.API_URL || 'http://localhost:8080';

// Debug phone builds start here, and release builds from index.js at the root.
registerApp({
  ...createNativeServices(apiUrl),
  billing: createFakeBilling(createSimulatedDevice()),
});
