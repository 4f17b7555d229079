import { setGenericPassword, type BaseOptions } from 'react-native-keychain';
import { credentialStore } from './credentialStore';

const mockKeychain = new Map<string | undefined, string>();

jest.mock('react-native-keychain', () => {
  return {
    ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
    getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
    getGenericPassword: async ({ service }: BaseOptions) =>
      mockKeychain.has(service) && { password: mockKeychain.get(service) },
    resetGenericPassword: async ({ service }: BaseOptions) =>
      mockKeychain.delete(service),
    setGenericPassword: jest.fn(async (_name, password, { service }) =>
      mockKeychain.set(service, password)
    ),
  };
});

beforeEach(() => mockKeychain.clear());

it('returns a stored item', async () => {
  await credentialStore.setItem('tokens', 'secret');

  expect(await credentialStore.getItem('tokens')).toBe('secret');
});

it('returns null for a removed item', async () => {
  await credentialStore.setItem('tokens', 'secret');

  await credentialStore.removeItem('tokens');

  expect(await credentialStore.getItem('tokens')).toBeNull();
});

it('stores items for this device only', async () => {
  await credentialStore.setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('tokens', 'secret', {
    service: 'app.florin.tokens',
    accessible: 'ThisDeviceOnly',
  });
});

it('rejects when the keychain refuses an item', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(credentialStore.setItem('tokens', 'secret')).rejects.toThrow(
    'keychain refused to store key=tokens'
  );
});

it("keeps other libraries' items when it is cleared", async () => {
  mockKeychain.set('deviceUID', 'device-1');
  await credentialStore.setItem('tokens', 'secret');

  await credentialStore.clear();

  expect([...mockKeychain.keys()]).toEqual(['deviceUID']);
});
