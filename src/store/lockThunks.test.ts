import { waitFor } from '@testing-library/react-native';

import { buildSignedInDevice, TEST_CODE_KEY } from '../../dev/seedDevice';
import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';
import type { LockPrefs } from '../security/lockPolicy';
import { createAppStore } from './createAppStore';
import {
  loadSecurityPrefs,
  signWithBiometrics,
  verifyCode,
} from './lockThunks';
import { restoreSession, signOut } from './sessionThunks';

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
  const { store, dependencies } = createAppStore(services);
  await store.dispatch(restoreSession());
  return { ...environment, store, client: dependencies.client };
}

/** Starts a lockout while online, then moves the device's clock 16 minutes ahead of the server's. */
async function lockOutAndMoveClock() {
  const context = await restoreStore({ failedAttempts: 4, biometricsOn: true });
  jest.spyOn(context.server.clock, 'now').mockImplementation(Date.now);
  await context.client.send({ path: '/me' });
  await context.store.dispatch(verifyCode('111222'));
  context.device.update({ clockOffsetMs: 16 * 60_000 });
  return context;
}

describe("lockout after the device's clock has moved forward", () => {
  it('refuses the right code', async () => {
    const { store } = await lockOutAndMoveClock();

    expect(await store.dispatch(verifyCode('135790'))).toBeNull();
  });

  it('refuses the right code after a restart', async () => {
    const { services } = await lockOutAndMoveClock();
    const { store } = createAppStore(services);
    await store.dispatch(restoreSession());

    expect(await store.dispatch(verifyCode('135790'))).toBeNull();
  });

  it('shows no biometric prompt', async () => {
    const { store, services } = await lockOutAndMoveClock();
    const signMessage = jest.spyOn(services.biometrics, 'signMessage');

    await store.dispatch(
      signWithBiometrics('message', { title: 'Unlock', cancelLabel: 'Cancel' })
    );

    expect(signMessage).not.toHaveBeenCalled();
  });

  it("ends by the device's clock while the server is unreachable", async () => {
    const { store, device } = await lockOutAndMoveClock();
    device.update({ isOnline: false });

    expect(await store.dispatch(verifyCode('135790'))).toBe(TEST_CODE_KEY);
  });
});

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
      serverLockedUntilMs: null,
    });
  });
});

describe('restoreSession', () => {
  it('erases a session whose tenth attempt was interrupted', async () => {
    const { credentialStore } = await restoreStore({ failedAttempts: 10 });

    await waitFor(() => expect([...credentialStore.items]).toEqual([]));
  });
});

describe('signOut', () => {
  it('keeps only the access token while offline', async () => {
    const { store, device, credentialStore } = await restoreStore();
    device.update({ isOnline: false });

    await store.dispatch(signOut('requested'));

    expect([...credentialStore.items]).toEqual([
      ['pendingSignOut', '"access"'],
    ]);
  });

  it('keeps the lock of a session whose tokens it fails to remove', async () => {
    const { store, credentialStore } = await restoreStore();
    jest.spyOn(credentialStore, 'removeItem').mockRejectedValueOnce('failure');

    await expect(store.dispatch(signOut('requested'))).rejects.toBe('failure');

    expect(credentialStore.items.has('securityPrefs')).toBe(true);
  });

  it("removes the user's notifications from the device", async () => {
    const { store, services } = await restoreStore();
    const dismissAll = jest.spyOn(services.notifications, 'dismissAll');

    await store.dispatch(signOut('requested'));

    expect(dismissAll).toHaveBeenCalledTimes(1);
  });

  it('deletes a statement or export that the user has shared', async () => {
    const { store, services, device } = await restoreStore();
    await services.share.shareFile({
      fileName: 'export.json',
      mimeType: 'application/json',
      content: new Uint8Array(1),
    });

    await store.dispatch(signOut('requested'));

    expect(device.records.sharedFiles).toEqual([]);
  });
});
