import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from './App';
import { CrashBoundary } from './components/crash';
import { ServicesProvider, type Services } from './services';

interface AppRootProps {
  services: Services;
}

/** What an entry point renders, below its safe-area provider. */
export function AppRoot({ services }: AppRootProps) {
  return (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <CrashBoundary onError={services.crashReporter.captureError}>
          <App services={services} />
        </CrashBoundary>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
