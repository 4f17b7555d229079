import type { TestServer } from '../TestServer';

export function addLockRoutes(_server: TestServer): void {}
