import { base64 } from '@scure/base';

import { convertToApiError } from '../api/errors';
import type { ApiRequest, Schema } from '../api/types';
import { loadCredential, saveCredential } from '../security/credentials';
import { DEFAULT_LOCK_PREFS } from '../security/lockPolicy';
import {
  deriveCodeHash,
  deriveCodeKey,
  DEVICE_SECRET_BYTE_COUNT,
  signWithCodeKey,
} from '../security/signing';
import type { RandomSource } from '../services';
import { createUuid } from '../utils/createUuid';
import type { AppThunk } from './createAppStore';
import { appUnlocked, lockPrefsChanged } from './lockSlice';
import { loadSecurityPrefs, updateSecurityPrefs } from './lockThunks';

/** What the first registration sends. A retry must send the same values. */
export interface FirstKeys {
  code: string;
  deviceSecret: string;
  biometricPublicKey?: string;
}

export function createDeviceSecret(random: RandomSource): string {
  return base64.encode(random.getBytes(DEVICE_SECRET_BYTE_COUNT));
}

/** Registers the session's first keys, which ends onboarding. */
export function registerFirstKeys(keys: FirstKeys): AppThunk {
  return async (dispatch, _getState, { client, services }) => {
    const { credentialStore } = services;
    const { code, deviceSecret, biometricPublicKey } = keys;
    const body: Schema<'KeyRegistration'> = {
      // The server treats a missing token as an expired one.
      enrollmentToken:
        (await loadCredential(credentialStore, 'enrollmentToken')) ?? '',
      codeKey: deriveCodeKey(deviceSecret, code),
      biometricPublicKey,
    };
    await client.send({ method: 'POST', path: '/confirmation-keys', body });

    const prefs = {
      ...DEFAULT_LOCK_PREFS,
      biometricsOn: biometricPublicKey !== undefined,
      deviceSecret,
      codeHash: deriveCodeHash(deviceSecret, code),
    };
    await saveCredential(credentialStore, 'securityPrefs', prefs);
    dispatch(lockPrefsChanged(prefs));
    dispatch(appUnlocked());
  };
}

/** Replaces the code on the server, then on the device. It is safe to repeat after a lost reply. */
export function changeCode(currentCodeKey: string, newCode: string): AppThunk {
  return async (dispatch, _getState, { client, services }) => {
    const { deviceSecret } = await loadSecurityPrefs(services.credentialStore);
    const newCodeKey = deriveCodeKey(deviceSecret, newCode);
    const request: ApiRequest = {
      method: 'PUT',
      path: '/confirmation-keys/code',
      body: { codeKey: newCodeKey },
    };
    const sendSignedWith = (codeKey: string) =>
      client.send(request, signWithCodeKey(request, createUuid(), codeKey));

    try {
      await sendSignedWith(currentCodeKey);
    } catch (error) {
      if (convertToApiError(error).code !== 'invalid_signature') {
        throw error;
      }
      // An earlier attempt may have replaced the key although its reply was lost.
      await sendSignedWith(newCodeKey);
    }
    await dispatch(
      updateSecurityPrefs({ codeHash: deriveCodeHash(deviceSecret, newCode) })
    );
  };
}
