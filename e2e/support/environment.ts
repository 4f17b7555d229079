import { resolve } from 'node:path';
import { findExecutable } from '../../scripts/findExecutable';
import { settings } from '../../scripts/settings';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_BINARY = resolve(PROJECT_DIRECTORY, 'build/dev-server');
export const PREVIEW_PORT = settings.e2eBasePort;

/** Redis databases 1 to 4 belong to the workers, and 0 to `npm run dev`. */
export const MAX_WORKER_COUNT = 4;

// The headless shell comes first because it needs about a third less CPU time.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable(CHROMIUM_NAMES);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export function getWorkerSettings(workerIndex: number) {
  if (workerIndex >= MAX_WORKER_COUNT) {
    throw new Error(`--workers must be at most ${MAX_WORKER_COUNT}`);
  }
  const workerNumber = workerIndex + 1;
  const databaseUrl = new URL(settings.databaseUrl);
  databaseUrl.pathname += `_e2e_${workerNumber}`;
  const redisUrl = new URL(settings.redisUrl);
  redisUrl.pathname = `/${workerNumber}`;
  return {
    httpAddress: `127.0.0.1:${settings.e2eBasePort + workerNumber}`,
    databaseUrl,
    redisUrl,
  };
}
