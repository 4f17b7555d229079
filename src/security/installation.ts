import type { Services } from '../services';

export const INSTALLATION_MARKER = 'installed';

/**
 * Clears the keychain on the first start of an installation. iOS keeps keychain
 * items after an uninstall but deletes `storage`, and with it the marker.
 */
export async function clearPreviousInstallation({
  storage,
  credentialStore,
}: Pick<Services, 'storage' | 'credentialStore'>): Promise<void> {
  if ((await storage.getItem(INSTALLATION_MARKER)) === null) {
    await credentialStore.clear();
    await storage.setItem(INSTALLATION_MARKER, 'true');
  }
}
