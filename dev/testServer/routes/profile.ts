import type { Schema } from '../../../src/api/types';
import { TestServerError } from '../errors';
import type { TestServer } from '../TestServer';
import {
  buildSessionGrant,
  buildUser,
  buildVerification,
  TEST_PASSWORD,
} from './onboarding';

export const OTHER_DEVICE_ID = '01943e5c-0000-7000-8000-0000000000d2';

export function addProfileRoutes(server: TestServer): void {
  let devices: Schema<'Device'>[] = [
    {
      id: '01943e5c-0000-7000-8000-0000000000d1',
      name: 'Pixel 9',
      isCurrent: true,
      signedInAt: '2026-10-01T09:00:00Z',
      lastActiveAt: '2027-01-10T09:00:00Z',
    },
    {
      id: OTHER_DEVICE_ID,
      name: 'iPhone 17',
      isCurrent: false,
      signedInAt: '2026-12-03T12:00:00Z',
      lastActiveAt: '2027-01-08T12:00:00Z',
    },
  ];

  const startVerification = (channel: 'sms' | 'email', destination: string) =>
    buildVerification(server, { channel, destination, stepCount: 1 });

  server.on('get', '/devices', () => ({ items: devices }));
  server.on('delete', '/devices/{id}', ({ params }) => {
    devices = devices.filter(({ id }) => id !== params.id);
  });
  server.on('post', '/me/email', ({ body }) =>
    startVerification('email', body.email)
  );
  server.on('post', '/me/phone', ({ body }) =>
    startVerification('sms', body.phone)
  );
  server.on('put', '/me/address', ({ body }) => buildUser({ address: body }));
  server.on('put', '/me/password', ({ body }) => {
    if (body.currentPassword !== TEST_PASSWORD) {
      throw new TestServerError(422, 'incorrect_password', {
        field: 'currentPassword',
      });
    }
  });
  server.on('post', '/recovery/password', ({ body }) =>
    startVerification('email', body.email)
  );
  server.on('put', '/recovery/password', () =>
    buildSessionGrant(buildUser({ hasCodeKey: false }))
  );
  server.on('post', '/recovery/lost-phone', ({ body }) => {
    if (body.password !== TEST_PASSWORD) {
      throw new TestServerError(422, 'invalid_credentials');
    }
    return startVerification('email', body.email);
  });
}
