import type { TestServer } from '../TestServer';

export function addAccountRoutes(_server: TestServer): void {}
