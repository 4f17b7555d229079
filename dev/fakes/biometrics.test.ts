import { createPublicKey, verify } from 'node:crypto';
import { createFakeBiometrics } from './biometrics';
import { createSimulatedDevice } from './device';
import { createMemoryStore } from './memoryStore';

it('signs a message so that the public key verifies it', async () => {
  const biometrics = createFakeBiometrics(
    createSimulatedDevice(),
    createMemoryStore()
  );
  const publicKey = createPublicKey({
    key: Buffer.from(await biometrics.createKey(), 'base64'),
    format: 'der',
    type: 'spki',
  });

  const signature = await biometrics.signMessage('POST\n/transfers', {
    title: 'Confirm',
    cancelLabel: 'Use code',
  });

  const isValid = verify(
    'sha256',
    Buffer.from('POST\n/transfers'),
    publicKey,
    Buffer.from(signature ?? '', 'base64')
  );
  expect(isValid).toBe(true);
});
