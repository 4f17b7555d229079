import type { SessionTokens } from '../api/client';
import type { KeyValueStore } from '../services';
import type { LockPrefs } from './lockPolicy';

export interface SecurityPrefs extends LockPrefs {
  /** Base64. Random, and the key of `codeHash` and of the code key. */
  deviceSecret: string;
  codeHash: string;
  /**
   * Set while the outcome of a code change is unknown: the X-Confirmation header,
   * signed with the new code, of the request that restores the current code.
   */
  codeRollbackConfirmation?: string;
}

/** Everything that the app keeps in the keychain, by item name. */
interface Credentials {
  tokens: SessionTokens;
  /** Permits the first registration of a code key. */
  enrollmentToken: string;
  securityPrefs: SecurityPrefs;
  /** Base64. The key of `EncryptedStorage`. */
  storageKey: string;
  /** The access token of an ended session that the server has not revoked yet. */
  pendingSignOut: string;
}

export function removeCredential(
  credentialStore: KeyValueStore,
  name: keyof Credentials
): Promise<void> {
  return credentialStore.removeItem(name);
}

/** Removes every item but `pendingSignOut`. */
export async function removeSessionCredentials(
  credentialStore: KeyValueStore
): Promise<void> {
  // `tokens` goes first: without `securityPrefs`, it would restore a session that has no lock.
  const names = [
    'tokens',
    'enrollmentToken',
    'securityPrefs',
    'storageKey',
  ] as const;
  for (const name of names) {
    await removeCredential(credentialStore, name);
  }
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
