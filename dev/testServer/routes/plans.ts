import type { TestServer } from '../TestServer';

export function addPlansRoutes(_server: TestServer): void {}
