import type { SessionTokens } from '../src/api/client';
import type { SecurityPrefs } from '../src/security/credentials';
import { INSTALLATION_MARKER } from '../src/security/installation';
import { DEFAULT_LOCK_PREFS, type LockPrefs } from '../src/security/lockPolicy';
import { deriveCodeHash, deriveCodeKey } from '../src/security/signing';

const TEST_DEVICE_SECRET = 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=';

export const TEST_SECURITY_CODE = '135790';

/** The key that the server needs to accept the confirmations of a seeded device. */
export const TEST_CODE_KEY = deriveCodeKey(
  TEST_DEVICE_SECRET,
  TEST_SECURITY_CODE
);

/** The stored items of a device that has signed in but has no code yet. */
export function buildProspectDevice({
  accessToken,
  refreshToken,
}: SessionTokens) {
  const keychain: Record<string, string> = {
    tokens: JSON.stringify({ accessToken, refreshToken }),
  };
  const storage: Record<string, string> = { [INSTALLATION_MARKER]: 'true' };
  return { keychain, storage };
}

/** The stored items of a device whose code is `TEST_SECURITY_CODE`. The app starts on the lock screen. */
export function buildSignedInDevice(
  tokens: SessionTokens,
  lockPrefs: Partial<LockPrefs> = {}
) {
  const securityPrefs: SecurityPrefs = {
    ...DEFAULT_LOCK_PREFS,
    ...lockPrefs,
    deviceSecret: TEST_DEVICE_SECRET,
    codeHash: deriveCodeHash(TEST_DEVICE_SECRET, TEST_SECURITY_CODE),
  };
  const device = buildProspectDevice(tokens);
  device.keychain.securityPrefs = JSON.stringify(securityPrefs);
  return device;
}
