import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';

import { api } from '../api/api';
import { type Services, useServices } from '../services';
import { createAppStore } from './createAppStore';
import { StoreDependenciesContext } from './hooks';
import { restoreSession } from './sessionThunks';

type LoadedStore = ReturnType<typeof createAppStore>;

async function loadStore(services: Services): Promise<LoadedStore> {
  const { store, dependencies } = createAppStore(services);
  await store.dispatch(restoreSession());
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return { store, dependencies };
}

/** Stops the requests and cache timers of a store that the error boundary has unmounted. */
function disposeStore({ store, dependencies }: LoadedStore) {
  dependencies.client.closeSession();
  store.dispatch(api.util.resetApiState());
}

/** Renders `children` once the saved session and its cache are loaded. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [loaded, setLoaded] = useState<LoadedStore>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    const loading = loadStore(services);
    loading.then(setLoaded, setLoadError);
    return () => {
      loading.then(disposeStore, () => {});
    };
  }, [services]);

  if (loadError) {
    // An unreadable keychain is not a sign-out. The error boundary offers a retry.
    throw loadError;
  }
  if (!loaded) {
    return null;
  }
  return (
    <Provider store={loaded.store}>
      <StoreDependenciesContext value={loaded.dependencies}>
        {children}
      </StoreDependenciesContext>
    </Provider>
  );
}
