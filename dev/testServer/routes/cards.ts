import type { TestServer } from '../TestServer';

export function addCardsRoutes(_server: TestServer): void {}
