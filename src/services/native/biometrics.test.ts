import ReactNativeBiometrics from 'react-native-biometrics';
import { createBiometrics } from './biometrics';

jest.mock('react-native-biometrics');

const sensor = jest.mocked(ReactNativeBiometrics.prototype);
const biometrics = createBiometrics((task) => task());
const PROMPT = { title: 'Send €5', cancelLabel: 'Use code' };

it.each([
  ['FaceID', 'face'],
  ['TouchID', 'fingerprint'],
  ['Biometrics', 'generic'],
] as const)('reports the %s sensor as %s', async (biometryType, expected) => {
  sensor.isSensorAvailable.mockResolvedValue({ available: true, biometryType });

  expect(await biometrics.getBiometryType()).toBe(expected);
});

it('reports no type without an enrolment', async () => {
  sensor.isSensorAvailable.mockResolvedValue({ available: false });

  expect(await biometrics.getBiometryType()).toBeNull();
});

it('returns the public key of a new key pair', async () => {
  sensor.createKeys.mockResolvedValue({ publicKey: 'MIIB' });

  expect(await biometrics.createKey()).toBe('MIIB');
});

it('returns the signature of the message', async () => {
  sensor.createSignature.mockImplementation(async ({ payload }) => ({
    success: true,
    signature: `signed ${payload}`,
  }));

  expect(await biometrics.signMessage('POST', PROMPT)).toBe('signed POST');
});

it('returns null when the user cancels the prompt', async () => {
  sensor.createSignature.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await biometrics.signMessage('POST', PROMPT)).toBeNull();
});

it('returns null when the system denies the key', async () => {
  sensor.createSignature.mockRejectedValue(new Error('Key not found'));

  expect(await biometrics.signMessage('POST', PROMPT)).toBeNull();
});
