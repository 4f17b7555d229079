import {
  loadCredential,
  saveCredential,
  type SecurityPrefs,
} from '../security/credentials';
import {
  addFailedAttempt,
  isLockedOut,
  NO_ATTEMPTS,
  SIGN_OUT_ATTEMPT_COUNT,
} from '../security/lockPolicy';
import { deriveCodeHash, deriveCodeKey } from '../security/signing';
import type { BiometricPrompt, KeyValueStore } from '../services';
import type { AppThunk } from './createAppStore';
import { lockPrefsChanged } from './lockSlice';
import { signOut } from './sessionThunks';

// These are plain thunks: `createAsyncThunk` would copy the code into its actions.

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
    const { credentialStore, clock } = services;
    const prefs = await loadSecurityPrefs(credentialStore);
    if (isLockedOut(prefs, clock.now())) {
      return null;
    }

    // The attempt is saved as failed before the comparison, so killing the app gains no attempt.
    const failedPrefs = { ...prefs, ...addFailedAttempt(prefs, clock.now()) };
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
  return async (dispatch, getState, { services: { biometrics, clock } }) => {
    const { lock } = getState();
    if (!lock.biometricsOn || isLockedOut(lock, clock.now())) {
      return null;
    }
    const signature = await biometrics.signMessage(message, prompt);
    if (signature !== null && lock.failedAttempts > 0) {
      await dispatch(updateSecurityPrefs(NO_ATTEMPTS));
    }
    return signature;
  };
}
