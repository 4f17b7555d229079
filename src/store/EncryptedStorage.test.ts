import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';
import { EncryptedStorage } from './EncryptedStorage';

async function createStorageWithItem() {
  const environment = createTestEnvironment();
  const encryptedStorage = new EncryptedStorage(environment.services);
  await encryptedStorage.open();
  await encryptedStorage.setItem('note', 'Léa 🎉');

  async function reopenStorage() {
    const reopened = new EncryptedStorage(environment.services);
    await reopened.open();
    return reopened;
  }

  return { ...environment, encryptedStorage, reopenStorage };
}

describe('EncryptedStorage', () => {
  it('returns a saved item after a restart', async () => {
    const { reopenStorage } = await createStorageWithItem();

    const reopened = await reopenStorage();

    expect(await reopened.getItem('note')).toBe('Léa 🎉');
  });

  it('is unreadable without the keychain key', async () => {
    const { credentialStore, reopenStorage } = await createStorageWithItem();
    await credentialStore.clear();

    const reopened = await reopenStorage();

    expect(await reopened.getItem('note')).toBeNull();
  });

  it('starts empty when the stored data is damaged', async () => {
    const { storage, reopenStorage } = await createStorageWithItem();
    await storage.setItem('sessionData', 'damaged');

    const reopened = await reopenStorage();

    expect(await reopened.getItem('note')).toBeNull();
  });

  it('ignores a write that arrives after it is erased', async () => {
    const { storage, encryptedStorage } = await createStorageWithItem();
    await encryptedStorage.erase();

    await encryptedStorage.setItem('note', 'late');

    expect([...storage.items]).toEqual([]);
  });
});
