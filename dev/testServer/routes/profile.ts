import type { TestServer } from '../TestServer';

export function addProfileRoutes(_server: TestServer): void {}
