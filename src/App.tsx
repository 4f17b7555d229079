import { StatusBar, StyleSheet, View } from 'react-native';

import { AppProviders } from './AppProviders';
import { LockGate } from './components/lock/components/LockGate';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services';
import { PendingSignOutWatcher } from './store/PendingSignOutWatcher';
import { colors } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <View style={styles.root}>
      <StatusBar barStyle="light-content" />
      <AppProviders services={services}>
        <LockGate>
          <AppNavigator />
        </LockGate>
        <PendingSignOutWatcher />
      </AppProviders>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
