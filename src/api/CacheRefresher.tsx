import { useEffect } from 'react';

import { useAppStatus } from '../hooks/useAppStatus';
import { useIsOffline } from '../hooks/useIsOffline';
import { useAppDispatch, useStoreDependencies } from '../store/hooks';
import { api, TAG_TYPES, type TagType } from './api';
import { connectLiveEvents, type LiveEvent } from './liveEvents';

const STALE_TAGS: Record<LiveEvent['type'], readonly TagType[]> = {
  // The server does not replay events, so anything may have changed before a connection.
  ready: TAG_TYPES,
  account_changed: [
    'Account',
    'Transaction',
    'Budget',
    'Statement',
    'Card',
    'Closure',
  ],
  transfer_changed: ['Transfer', 'Transaction', 'Account', 'Closure'],
  challenge_changed: ['Challenge'],
  cards_changed: ['Card'],
  user_changed: ['User', 'Account', 'Plan', 'Referral', 'Device', 'Closure'],
};

/** Keeps the API cache current while the app is signed in, online and in the foreground. */
export function CacheRefresher() {
  const dispatch = useAppDispatch();
  const { services, client } = useStoreDependencies();
  const isOffline = useIsOffline();
  const isInBackground = useAppStatus() === 'background';

  useEffect(() => {
    if (isOffline || isInBackground) {
      return undefined;
    }
    // Refetches without waiting for the WebSocket, which some networks block.
    dispatch(api.internalActions.onOnline());
    const disconnect = connectLiveEvents({
      transport: services.api,
      getAccessToken: () => client.getAccessToken(),
      onEvent(event) {
        // A newer server can send a type that this version of the app does not know.
        dispatch(api.util.invalidateTags([...(STALE_TAGS[event.type] ?? [])]));
      },
      // Refetching the user renews an expired token and detects a revoked session.
      onDisconnect: () => dispatch(api.util.invalidateTags(['User'])),
    });
    return () => {
      disconnect();
      dispatch(api.internalActions.onOffline());
    };
  }, [client, dispatch, isInBackground, isOffline, services]);

  return null;
}
