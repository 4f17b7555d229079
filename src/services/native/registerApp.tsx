import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from '../../../app.json';
import { AppRoot } from '../../AppRoot';
import type { Services } from '../services';

export function registerApp(services: Services): void {
  function NativeRoot() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppRoot services={services} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => NativeRoot);
}
