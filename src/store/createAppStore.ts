import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '../api/api';
import { ApiClient } from '../api/client';
import { i18n } from '../locales/i18n';
import { saveCredential } from '../security/credentials';
import type { Services } from '../services';
import { EncryptedStorage } from './EncryptedStorage';
import { lockSlice } from './lockSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { clockOffsetMeasured, serverClockSlice } from './serverClockSlice';
import { sessionSlice } from './sessionSlice';
import { endSession } from './sessionThunks';

/** What thunks and endpoints receive as their extra argument. */
export interface StoreDependencies {
  services: Services;
  client: ApiClient;
  encryptedStorage: EncryptedStorage;
}

function createStore(dependencies: StoreDependencies) {
  const offlineCacheReducer = persistReducer(
    {
      key: 'offlineCache',
      storage: dependencies.encryptedStorage,
      // `EncryptedStorage` reads from memory, so rehydration needs no timeout.
      timeout: 0,
    },
    offlineCacheSlice.reducer
  );
  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      session: sessionSlice.reducer,
      lock: lockSlice.reducer,
      serverClock: serverClockSlice.reducer,
      offlineCache: offlineCacheReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk the whole cache on each action, which stalls long lists.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  StoreDependencies,
  UnknownAction
>;

export function createAppStore(services: Services) {
  const client = new ApiClient({
    transport: services.api,
    getLanguage: () => i18n.language,
    onTokensRefreshed: (tokens) =>
      saveCredential(services.credentialStore, 'tokens', tokens),
    onSessionRevoked() {
      store
        .dispatch(endSession('revoked'))
        .catch(services.crashReporter.captureError);
    },
    onServerTime(serverTimeMs) {
      store.dispatch(clockOffsetMeasured(serverTimeMs - services.clock.now()));
    },
  });
  const encryptedStorage = new EncryptedStorage(services);
  const dependencies: StoreDependencies = {
    services,
    client,
    encryptedStorage,
  };
  const store: AppStore = createStore(dependencies);
  return { store, dependencies };
}
