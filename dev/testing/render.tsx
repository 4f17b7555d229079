import { CommonActions, NavigationContainer } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { OverlayProvider } from '../../src/components/common';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { AppRouteParams } from '../../src/navigation/types';
import type { LockPrefs } from '../../src/security/lockPolicy';
import { useAppDispatch } from '../../src/store/hooks';
import { appUnlocked } from '../../src/store/lockSlice';
import { PhoneSafeArea } from '../PhoneSafeArea';
import {
  buildProspectDevice,
  buildSignedInDevice,
  TEST_SECURITY_CODE,
} from '../seedDevice';
import {
  createTestEnvironment,
  type TestEnvironment,
  type TestEnvironmentOptions,
} from './createTestEnvironment';

interface RenderOptions extends TestEnvironmentOptions {
  lockPrefs?: Partial<LockPrefs>;
}

interface RenderAppOptions extends RenderOptions {
  /** The default is `unlocked`. */
  session?: 'signedOut' | 'prospect' | 'locked' | 'unlocked';
}

export const TEST_TOKENS = {
  accessToken: 'test-access-token',
  refreshToken: 'test-refresh-token',
};

function storeSession(
  { credentialStore, storage }: TestEnvironment,
  stored: ReturnType<typeof buildSignedInDevice>
) {
  Object.entries(stored.keychain).forEach(([key, value]) =>
    credentialStore.items.set(key, value)
  );
  Object.entries(stored.storage).forEach(([key, value]) =>
    storage.items.set(key, value)
  );
}

function Unlocked({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => {
    dispatch(appUnlocked());
  }, [dispatch]);
  return children;
}

/** Renders one component, without the app's navigator, in an unlocked session. */
export async function renderWithServices(
  element: ReactElement,
  { lockPrefs, ...options }: RenderOptions = {}
): Promise<TestEnvironment> {
  const environment = createTestEnvironment(options);
  storeSession(environment, buildSignedInDevice(TEST_TOKENS, lockPrefs));

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <PhoneSafeArea>
        <AppProviders services={environment.services}>
          <Unlocked>
            <NavigationContainer>
              <OverlayProvider>{children}</OverlayProvider>
            </NavigationContainer>
          </Unlocked>
        </AppProviders>
      </PhoneSafeArea>
    );
  }

  render(element, { wrapper: Wrapper });
  await flushPromises();
  return environment;
}

/** Renders the whole app. */
export async function renderApp({
  session = 'unlocked',
  lockPrefs,
  ...options
}: RenderAppOptions = {}): Promise<TestEnvironment> {
  const environment = createTestEnvironment(options);
  if (session === 'prospect') {
    storeSession(environment, buildProspectDevice(TEST_TOKENS));
  } else if (session !== 'signedOut') {
    storeSession(environment, buildSignedInDevice(TEST_TOKENS, lockPrefs));
  }
  await launchApp(environment);
  if (session === 'unlocked') {
    await unlockApp();
  }
  return environment;
}

/** Starts the app again with the same keychain, storage and server. */
export async function restartApp(environment: TestEnvironment): Promise<void> {
  screen.unmount();
  await launchApp(environment);
}

async function launchApp({ services }: TestEnvironment) {
  render(<App services={services} />, { wrapper: PhoneSafeArea });
  await flushPromises();
}

/** Presses the digits of `code` on the topmost keypad. */
export async function enterCode(code = TEST_SECURITY_CODE): Promise<void> {
  for (const digit of code) {
    const keys = await screen.findAllByRole('button', { name: digit });
    fireEvent.press(keys.at(-1)!);
  }
  await flushPromises();
}

export async function unlockApp(): Promise<void> {
  await enterCode();
  await waitFor(() => {
    expect(screen.queryByRole('button', { name: '0' })).toBeNull();
    expect(navigationRef.isReady()).toBe(true);
  });
}

/** Opens a route of the app's navigator. */
export async function openRoute<Name extends keyof AppRouteParams>(
  name: Name,
  params?: AppRouteParams[Name]
): Promise<void> {
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params))
  );
}

function flushPromises(): Promise<void> {
  return act(async () => {});
}
