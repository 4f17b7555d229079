import {
  loadCredential,
  saveCredential,
  type SecurityPrefs,
} from '../security/credentials';
import {
  addFailedAttempt,
  type CurrentTime,
  isLockedOut,
  NO_ATTEMPTS,
  SIGN_OUT_ATTEMPT_COUNT,
} from '../security/lockPolicy';
import { deriveCodeHash, deriveCodeKey } from '../security/signing';
import type { BiometricPrompt, Clock, KeyValueStore } from '../services';
import type { AppState, AppThunk } from './createAppStore';
import { lockPrefsChanged } from './lockSlice';
import { signOut } from './sessionThunks';

// These are plain thunks: `createAsyncThunk` would copy the code into its actions.

const SERVER_TIME_TIMEOUT_MS = 3_000;

export function readCurrentTime(
  clock: Clock,
  { serverClock }: AppState
): CurrentTime {
  const deviceMs = clock.now();
  return {
    deviceMs,
    serverMs: serverClock.isMeasured ? deviceMs + serverClock.offsetMs : null,
  };
}

/** Reads the time. After a lockout it asks the server first, because the device's clock may have been moved. */
function fetchCurrentTime(): AppThunk<Promise<CurrentTime>> {
  return async (_dispatch, getState, { client, services }) => {
    if (getState().lock.serverLockedUntilMs !== null) {
      // Every response updates `serverClock`. Without one, unlocking must still work.
      await client
        .send({ path: '/service-info', timeoutMs: SERVER_TIME_TIMEOUT_MS })
        .catch(() => {});
    }
    return readCurrentTime(services.clock, getState());
  };
}

export async function loadSecurityPrefs(
  credentialStore: KeyValueStore
): Promise<SecurityPrefs> {
  const prefs = await loadCredential(credentialStore, 'securityPrefs');
  if (prefs === null) {
    throw new Error('The keychain has no securityPrefs item');
  }
  return prefs;
}

export function updateSecurityPrefs(changes: Partial<SecurityPrefs>): AppThunk {
  return async (dispatch, _getState, { services: { credentialStore } }) => {
    const prefs = { ...(await loadSecurityPrefs(credentialStore)), ...changes };
    await saveCredential(credentialStore, 'securityPrefs', prefs);
    dispatch(lockPrefsChanged(prefs));
  };
}

/**
 * Checks `code` for any prompt, against the one attempt count. Resolves to the
 * code key, or to null for a wrong code and during a lockout.
 */
export function verifyCode(code: string): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { services }) => {
    const { credentialStore } = services;
    const now = await dispatch(fetchCurrentTime());
    const prefs = await loadSecurityPrefs(credentialStore);
    if (isLockedOut(prefs, now)) {
      return null;
    }

    // The attempt is saved as failed before the comparison, so killing the app gains no attempt.
    const failedPrefs = { ...prefs, ...addFailedAttempt(prefs, now) };
    await saveCredential(credentialStore, 'securityPrefs', failedPrefs);

    if (deriveCodeHash(prefs.deviceSecret, code) === prefs.codeHash) {
      await dispatch(updateSecurityPrefs(NO_ATTEMPTS));
      return deriveCodeKey(prefs.deviceSecret, code);
    }
    if (failedPrefs.failedAttempts >= SIGN_OUT_ATTEMPT_COUNT) {
      await dispatch(signOut('tooManyAttempts'));
    } else {
      dispatch(lockPrefsChanged(failedPrefs));
    }
    return null;
  };
}

/** Resolves to null when biometrics are off, locked out, cancelled or failed. */
export function signWithBiometrics(
  message: string,
  prompt: BiometricPrompt
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services: { biometrics } }) => {
    const { lock } = getState();
    if (
      !lock.biometricsOn ||
      isLockedOut(lock, await dispatch(fetchCurrentTime()))
    ) {
      return null;
    }
    const signature = await biometrics.signMessage(message, prompt);
    if (signature !== null && lock.failedAttempts > 0) {
      await dispatch(updateSecurityPrefs(NO_ATTEMPTS));
    }
    return signature;
  };
}
