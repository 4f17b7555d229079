import type { TestServer } from '../TestServer';

export function addOnboardingRoutes(_server: TestServer): void {}
