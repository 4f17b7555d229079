import Config from 'react-native-config';
import { parseReleaseApiUrl } from './src/services/native/apiUrl';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerApp } from './src/services/native/registerApp';

registerApp(createNativeServices(parseReleaseApiUrl(Config.API_URL)));
