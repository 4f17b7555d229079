import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { PROJECT_DIRECTORY, SERVER_BINARY } from './environment';

export default function buildServer(): void {
  execFileSync('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: resolve(PROJECT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}
