import type { SessionTokens } from '../api/client';
import type { KeyValueStore } from '../services';
import type { LockPrefs } from './lockPolicy';

export interface SecurityPrefs extends LockPrefs {
  /** Base64. Random, and the key of `codeHash` and of the code key. */
  deviceSecret: string;
  codeHash: string;
}

/** Everything that the app keeps in the keychain, by item name. */
interface Credentials {
  tokens: SessionTokens;
  /** Permits the first registration of a code key. */
  enrollmentToken: string;
  securityPrefs: SecurityPrefs;
  /** Base64. The key of `EncryptedStorage`. */
  storageKey: string;
}

export async function loadCredential<Name extends keyof Credentials>(
  credentialStore: KeyValueStore,
  name: Name
): Promise<Credentials[Name] | null> {
  const json = await credentialStore.getItem(name);
  return json === null ? null : JSON.parse(json);
}

export function saveCredential<Name extends keyof Credentials>(
  credentialStore: KeyValueStore,
  name: Name,
  value: Credentials[Name]
): Promise<void> {
  return credentialStore.setItem(name, JSON.stringify(value));
}
