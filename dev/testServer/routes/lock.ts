import type { TestServer } from '../TestServer';
import { buildVerification } from './onboarding';

export function addLockRoutes(server: TestServer): void {
  server.on('post', '/confirmation-keys', () => {});
  server.on('post', '/confirmation-keys/enrollment', () =>
    buildVerification(server, { stepCount: 1 })
  );
  server.on('put', '/confirmation-keys/code', () => {});
  server.on('put', '/confirmation-keys/biometric', () => {});
  server.on('delete', '/confirmation-keys/biometric', () => {});
}
