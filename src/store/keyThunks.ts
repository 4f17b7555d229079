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

function buildCodeKeyRequest(codeKey: string): ApiRequest {
  return { method: 'PUT', path: '/confirmation-keys/code', body: { codeKey } };
}

/** Replaces the code on the server, then on the device. After a failure, the current code still applies. */
export function changeCode(currentCodeKey: string, newCode: string): AppThunk {
  return async (dispatch, _getState, { client, services }) => {
    await dispatch(rollBackCodeChange(currentCodeKey));
    const { deviceSecret } = await loadSecurityPrefs(services.credentialStore);
    const newCodeKey = deriveCodeKey(deviceSecret, newCode);

    // The new key is never stored, so the rollback is signed in advance.
    const codeRollbackConfirmation = signWithCodeKey(
      buildCodeKeyRequest(currentCodeKey),
      createUuid(),
      newCodeKey
    );
    await dispatch(updateSecurityPrefs({ codeRollbackConfirmation }));

    const request = buildCodeKeyRequest(newCodeKey);
    await client.send(
      request,
      signWithCodeKey(request, createUuid(), currentCodeKey)
    );
    await dispatch(
      updateSecurityPrefs({
        codeHash: deriveCodeHash(deviceSecret, newCode),
        codeRollbackConfirmation: undefined,
      })
    );
  };
}

/** Restores `currentCodeKey` on the server if a code change was interrupted, and otherwise does nothing. */
export function rollBackCodeChange(currentCodeKey: string): AppThunk {
  return async (dispatch, _getState, { client, services }) => {
    const { codeRollbackConfirmation } = await loadSecurityPrefs(
      services.credentialStore
    );
    if (codeRollbackConfirmation === undefined) {
      return;
    }
    try {
      await client.send(
        buildCodeKeyRequest(currentCodeKey),
        codeRollbackConfirmation
      );
    } catch (error) {
      // A refused signature means that the server does not have the new key.
      const { code } = convertToApiError(error);
      if (code !== 'invalid_signature' && code !== 'nonce_reused') {
        throw error;
      }
    }
    await dispatch(
      updateSecurityPrefs({ codeRollbackConfirmation: undefined })
    );
  };
}
