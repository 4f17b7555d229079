import { api } from '../api/api';
import type { Schema } from '../api/types';
import {
  loadCredential,
  removeCredential,
  removeSessionCredentials,
  saveCredential,
} from '../security/credentials';
import { clearPreviousInstallation } from '../security/installation';
import { SIGN_OUT_ATTEMPT_COUNT } from '../security/lockPolicy';
import type { AppThunk } from './createAppStore';
import { appLocked, lockPrefsChanged } from './lockSlice';
import { userReceived } from './offlineCacheSlice';
import {
  sessionEnded,
  sessionStarted,
  type SignOutReason,
} from './sessionSlice';

/** Resumes the session in the keychain, locked if it has a code. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { services, client, encryptedStorage } = dependencies;
    await clearPreviousInstallation(services);
    const [tokens, prefs] = await Promise.all([
      loadCredential(services.credentialStore, 'tokens'),
      loadCredential(services.credentialStore, 'securityPrefs'),
    ]);
    if (tokens === null) {
      return;
    }
    client.openSession(tokens);
    // The app was killed between saving the last attempt and erasing the session.
    if (prefs !== null && prefs.failedAttempts >= SIGN_OUT_ATTEMPT_COUNT) {
      await dispatch(signOut('tooManyAttempts'));
      return;
    }
    await encryptedStorage.open();
    if (prefs !== null) {
      dispatch(lockPrefsChanged(prefs));
      dispatch(appLocked());
    }
    dispatch(sessionStarted());
  };
}

/** Starts the session that a sign-up, a sign-in or a password reset granted. */
export function startSession(grant: Schema<'SessionGrant'>): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { services, client, encryptedStorage } = dependencies;
    const { credentialStore } = services;
    const { accessToken, refreshToken, enrollmentToken, user } = grant;
    const tokens = { accessToken, refreshToken };
    // An interrupted sign-out can leave items of the previous user.
    await dispatch(eraseSessionData());
    await saveCredential(credentialStore, 'enrollmentToken', enrollmentToken);
    await saveCredential(credentialStore, 'tokens', tokens);
    await encryptedStorage.open();
    client.openSession(tokens);
    dispatch(userReceived(user));
    dispatch(sessionStarted());
    // The server is reachable now, and the next sign-out would overwrite the item.
    dispatch(sendPendingSignOut());
  };
}

/** Ends the session on the device at once, and on the server as soon as it is reachable. */
export function signOut(reason: SignOutReason): AppThunk {
  return async (dispatch, _getState, { client, services }) => {
    const accessToken = client.getAccessToken();
    await Promise.all([
      accessToken &&
        saveCredential(services.credentialStore, 'pendingSignOut', accessToken),
      dispatch(endSession(reason)),
    ]);
    dispatch(sendPendingSignOut());
  };
}

/** Revokes the session of the last sign-out, if the server has not done so yet. It never rejects. */
export function sendPendingSignOut(): AppThunk {
  return async (_dispatch, _getState, { client, services }) => {
    const { credentialStore } = services;
    try {
      const accessToken = await loadCredential(
        credentialStore,
        'pendingSignOut'
      );
      if (accessToken === null) {
        return;
      }
      const body: Schema<'SignOutRequest'> = { accessToken };
      await client.send({ method: 'POST', path: '/signout', body });
      await removeCredential(credentialStore, 'pendingSignOut');
    } catch {
      // The item stays in the keychain, and `PendingSignOutWatcher` tries again.
    }
  };
}

/** Removes the session and its data from memory and disk. */
export function endSession(reason: SignOutReason): AppThunk {
  return (dispatch, _getState, { client }) => {
    client.closeSession();
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    return dispatch(eraseSessionData());
  };
}

function eraseSessionData(): AppThunk {
  return async (_dispatch, _getState, { services, encryptedStorage }) => {
    await Promise.all([
      removeSessionCredentials(services.credentialStore),
      encryptedStorage.erase(),
      services.biometrics.deleteKey(),
      services.notifications.dismissAll(),
      services.share.deleteSharedFiles(),
    ]);
  };
}
