export const CODE_LENGTH = 6;
export const AUTO_LOCK_OPTIONS_SEC = [0, 30, 60, 300] as const;
export const IDLE_LOCK_MS = 5 * 60_000;
export const LOCKOUT_ATTEMPT_COUNT = 5;
export const SIGN_OUT_ATTEMPT_COUNT = 10;
const LOCKOUT_MS = 15 * 60_000;

export type AutoLockSec = (typeof AUTO_LOCK_OPTIONS_SEC)[number];

export interface Attempts {
  failedAttempts: number;
  /** The end of the lockout on the device's clock, in Unix milliseconds. */
  lockedUntilMs: number | null;
  /** The same on the server's clock, if that was known when the lockout started. */
  serverLockedUntilMs: number | null;
}

/** The current time in Unix milliseconds. `serverMs` is null until the first response since the app started. */
export interface CurrentTime {
  deviceMs: number;
  serverMs: number | null;
}

export interface LockPrefs extends Attempts {
  biometricsOn: boolean;
  autoLockSec: AutoLockSec;
}

export const NO_ATTEMPTS: Attempts = {
  failedAttempts: 0,
  lockedUntilMs: null,
  serverLockedUntilMs: null,
};

export const DEFAULT_LOCK_PREFS: LockPrefs = {
  ...NO_ATTEMPTS,
  biometricsOn: false,
  autoLockSec: 60,
};

export function addFailedAttempt(
  attempts: Attempts,
  now: CurrentTime
): Attempts {
  const failedAttempts = attempts.failedAttempts + 1;
  if (failedAttempts !== LOCKOUT_ATTEMPT_COUNT) {
    return { ...NO_ATTEMPTS, failedAttempts };
  }
  return {
    failedAttempts,
    lockedUntilMs: now.deviceMs + LOCKOUT_MS,
    serverLockedUntilMs:
      now.serverMs === null ? null : now.serverMs + LOCKOUT_MS,
  };
}

/** Prefers the server's clock, which the holder of the phone cannot change. */
export function calculateLockoutLeftMs(
  { lockedUntilMs, serverLockedUntilMs }: Attempts,
  { deviceMs, serverMs }: CurrentTime
): number {
  if (serverLockedUntilMs !== null && serverMs !== null) {
    return Math.max(0, serverLockedUntilMs - serverMs);
  }
  return lockedUntilMs === null ? 0 : Math.max(0, lockedUntilMs - deviceMs);
}

export function isLockedOut(attempts: Attempts, now: CurrentTime): boolean {
  return calculateLockoutLeftMs(attempts, now) > 0;
}

/** Whether `code` is an ascending or descending run, or repeats a block of up to three digits. */
export function isGuessableCode(code: string): boolean {
  return (
    '01234567890'.includes(code) ||
    '09876543210'.includes(code) ||
    /^(\d{1,3})\1+$/.test(code)
  );
}
