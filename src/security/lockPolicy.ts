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
}

export interface LockPrefs extends Attempts {
  biometricsOn: boolean;
  autoLockSec: AutoLockSec;
}

export const NO_ATTEMPTS: Attempts = { failedAttempts: 0, lockedUntilMs: null };

export const DEFAULT_LOCK_PREFS: LockPrefs = {
  ...NO_ATTEMPTS,
  biometricsOn: false,
  autoLockSec: 60,
};

export function addFailedAttempt(attempts: Attempts, nowMs: number): Attempts {
  const failedAttempts = attempts.failedAttempts + 1;
  const startsLockout = failedAttempts === LOCKOUT_ATTEMPT_COUNT;
  return {
    failedAttempts,
    lockedUntilMs: startsLockout ? nowMs + LOCKOUT_MS : null,
  };
}

export function isLockedOut({ lockedUntilMs }: Attempts, nowMs: number) {
  return lockedUntilMs !== null && nowMs < lockedUntilMs;
}

/** Whether `code` is an ascending or descending run, or repeats a block of up to three digits. */
export function isGuessableCode(code: string): boolean {
  return (
    '01234567890'.includes(code) ||
    '09876543210'.includes(code) ||
    /^(\d{1,3})\1+$/.test(code)
  );
}
