import { buildSignedInDevice, TEST_CODE_KEY } from '../../dev/seedDevice';
import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';
import type { LockPrefs } from '../security/lockPolicy';
import { createAppStore } from './createAppStore';
import { loadSecurityPrefs, verifyCode } from './lockThunks';
import { restoreSession } from './sessionThunks';

async function restoreStore(lockPrefs?: Partial<LockPrefs>) {
  const environment = createTestEnvironment();
  const { credentialStore, storage, services } = environment;
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  const device = buildSignedInDevice(tokens, lockPrefs);
  for (const [name, value] of Object.entries(device.keychain)) {
    await credentialStore.setItem(name, value);
  }
  for (const [name, value] of Object.entries(device.storage)) {
    await storage.setItem(name, value);
  }
  const { store } = createAppStore(services);
  await store.dispatch(restoreSession());
  return { ...environment, store };
}

describe('verifyCode', () => {
  it('resolves to the code key for the right code', async () => {
    const { store } = await restoreStore();

    expect(await store.dispatch(verifyCode('135790'))).toBe(TEST_CODE_KEY);
  });

  it('resets the attempt count after the right code', async () => {
    const { store, credentialStore } = await restoreStore({
      failedAttempts: 4,
    });

    await store.dispatch(verifyCode('135790'));

    expect(await loadSecurityPrefs(credentialStore)).toMatchObject({
      failedAttempts: 0,
      lockedUntilMs: null,
    });
  });

  it('saves the attempt as failed before it compares the code', async () => {
    const { store, credentialStore } = await restoreStore();
    const setItem = jest.spyOn(credentialStore, 'setItem');

    await store.dispatch(verifyCode('135790'));

    expect(setItem.mock.calls[0]?.[1]).toContain('"failedAttempts":1');
  });

  it('refuses the right code during a lockout', async () => {
    const { store } = await restoreStore({ failedAttempts: 4 });
    await store.dispatch(verifyCode('111222'));

    expect(await store.dispatch(verifyCode('135790'))).toBeNull();
  });

  it('keeps the device secret and the code hash out of Redux', async () => {
    const { store } = await restoreStore();

    await store.dispatch(verifyCode('111222'));

    expect(store.getState().lock).toEqual({
      status: 'locked',
      biometricsOn: false,
      autoLockSec: 60,
      failedAttempts: 1,
      lockedUntilMs: null,
    });
  });
});

describe('restoreSession', () => {
  it('erases a session whose tenth attempt was interrupted', async () => {
    const { credentialStore } = await restoreStore({ failedAttempts: 10 });

    expect([...credentialStore.items]).toEqual([]);
  });
});
