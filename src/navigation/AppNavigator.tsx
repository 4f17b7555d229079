import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { CacheRefresher } from '../api/CacheRefresher';
import { OverlayProvider } from '../components/common';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme';
import { MemberWatchers } from './MemberWatchers';
import { navigationRef } from './navigationRef';
import { selectInitialRouteNames, selectStage, STAGE_SCREENS } from './stages';
import type { AppRouteParams } from './types';

const Stack = createNativeStackNavigator<AppRouteParams>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.border,
  },
};

export function AppNavigator() {
  const { crashReporter } = useServices();
  const stage = useAppSelector(selectStage);
  const initialRouteNames = useAppSelector(selectInitialRouteNames);
  // Keeps GET /me subscribed for the whole session.
  useCurrentUser();

  function recordRoute() {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordNavigation(route.name);
    }
  }

  // The key discards all navigation and screen state when the stage changes.
  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}
      onStateChange={recordRoute}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(STAGE_SCREENS[stage]).map(([name, component]) => (
            // `ScreenMap` has already checked each component against its route.
            <Stack.Screen
              key={name}
              name={name as keyof AppRouteParams}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
        {stage !== 'signedOut' && <CacheRefresher />}
        {stage === 'member' && <MemberWatchers />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
