import type { TestServer } from '../TestServer';

export function addTransfersRoutes(_server: TestServer): void {}
