import type { Schema } from '../../../src/api/types';
import { TestServerError } from '../errors';
import type { TestServer } from '../TestServer';

export const TEST_PASSWORD = 'a long passphrase';
export const TEST_OTP = '482913';

const MINUTE_MS = 60_000;

export function buildUser(overrides: Partial<Schema<'Me'>> = {}): Schema<'Me'> {
  return {
    id: '01943e5c-0000-7000-8000-000000000001',
    email: 'camille@example.com',
    phone: '+33612345678',
    residenceCountry: 'FR',
    currency: 'EUR',
    language: 'en',
    kycStatus: 'approved',
    kycAttemptsLeft: 2,
    firstName: 'Camille',
    lastName: 'Martin',
    dateOfBirth: '1990-05-17',
    address: { line1: '12 rue des Lilas', postalCode: '69003', city: 'Lyon' },
    referralCode: 'CAMI4821',
    hasCodeKey: true,
    hasBiometricKey: false,
    createdAt: '2026-10-01T09:00:00Z',
    ...overrides,
  };
}

/** A user who has signed up and has not started the identity check. */
export function buildProspect(overrides: Partial<Schema<'Me'>> = {}) {
  return buildUser({
    kycStatus: 'none',
    kycAttemptsLeft: 3,
    firstName: undefined,
    lastName: undefined,
    dateOfBirth: undefined,
    address: undefined,
    hasCodeKey: false,
    ...overrides,
  });
}

export function buildSessionGrant(user: Schema<'Me'>): Schema<'SessionGrant'> {
  return {
    accessToken: 'granted-access-token',
    refreshToken: 'granted-refresh-token',
    enrollmentToken: 'granted-enrollment-token',
    user,
  };
}

export function buildVerification(
  server: TestServer,
  overrides: Partial<Schema<'Verification'>> = {}
): Schema<'Verification'> {
  const nowMs = server.clock.now();
  return {
    id: '01943e5c-0000-7000-8000-0000000000a1',
    channel: 'sms',
    destination: '+33612345678',
    step: 1,
    stepCount: 2,
    expiresAt: new Date(nowMs + 5 * MINUTE_MS).toISOString(),
    resendAt: new Date(nowMs + MINUTE_MS).toISOString(),
    serverTime: new Date(nowMs).toISOString(),
    ...overrides,
  };
}

export function addOnboardingRoutes(server: TestServer): void {
  let user = buildUser();
  let currentStep: Partial<Schema<'Verification'>> = {};

  function startStep(step: Partial<Schema<'Verification'>>) {
    currentStep = step;
    return buildVerification(server, step);
  }

  server.on('get', '/me', () => user);
  server.on('post', '/signup', ({ body }) => {
    user = buildProspect({ email: body.email, phone: body.phone });
    return startStep({ destination: body.phone });
  });
  server.on('post', '/signin', ({ body }) => {
    if (body.password !== TEST_PASSWORD) {
      throw new TestServerError(422, 'invalid_credentials');
    }
    return startStep({});
  });
  server.on('post', '/otp/verify', ({ body }) => {
    if (body.code !== TEST_OTP) {
      throw new TestServerError(422, 'otp_incorrect', { field: 'code' });
    }
    return currentStep.channel === 'email'
      ? { session: buildSessionGrant(user) }
      : {
          next: startStep({
            channel: 'email',
            destination: user.email,
            step: 2,
          }),
        };
  });
  server.on('post', '/otp/resend', () => startStep(currentStep));
  server.on('put', '/otp/destination', ({ body }) =>
    startStep({ ...currentStep, destination: body.destination })
  );
  server.on('post', '/kyc', () => {
    user = { ...user, kycStatus: 'pending' };
    return user;
  });
  server.on('post', '/tokens/refresh', () => ({
    accessToken: 'refreshed-access-token',
    refreshToken: 'refreshed-refresh-token',
  }));
  server.on('post', '/signout', () => {});
}
