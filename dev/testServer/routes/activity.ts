import type { TestServer } from '../TestServer';

export function addActivityRoutes(_server: TestServer): void {}
