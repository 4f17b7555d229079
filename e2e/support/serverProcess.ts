import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { getWorkerSettings, SERVER_BINARY } from './environment';

const START_TIMEOUT_MS = 60_000;

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

async function isReady(url: string): Promise<boolean> {
  return fetch(`${url}/healthz`).then(
    (response) => response.ok,
    () => false
  );
}

/** Starts the development server on the worker's own port and empty databases. */
export async function startServer(workerIndex: number): Promise<ServerProcess> {
  const { httpAddress, databaseUrl, redisUrl } = getWorkerSettings(workerIndex);

  const logPath = `${SERVER_BINARY}-${workerIndex + 1}.log`;
  const logFile = openSync(logPath, 'w');
  const child = spawn(SERVER_BINARY, {
    env: {
      ...process.env,
      HTTP_ADDRESS: httpAddress,
      DATABASE_URL: databaseUrl.href,
      REDIS_URL: redisUrl.href,
      RESET_DATA: 'true',
      SEED: 'false',
    },
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit');
  // The databases are disposable, so a graceful shutdown would only add time.
  const killServer = () => child.kill('SIGKILL');
  process.once('exit', killServer);

  const url = `http://${httpAddress}`;
  const hasExited = () => child.exitCode !== null;
  await expect
    .poll(() => hasExited() || isReady(url), { timeout: START_TIMEOUT_MS })
    .toBe(true);
  if (hasExited()) {
    throw new Error(`server exited:\n${readFileSync(logPath, 'utf8')}`);
  }

  return {
    url,
    async stop() {
      killServer();
      await exit;
    },
  };
}
