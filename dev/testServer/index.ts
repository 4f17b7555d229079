import type { Clock } from '../../src/services';
import { addAccountRoutes } from './routes/account';
import { addActivityRoutes } from './routes/activity';
import { addCardsRoutes } from './routes/cards';
import { addLockRoutes } from './routes/lock';
import { addOnboardingRoutes } from './routes/onboarding';
import { addPlansRoutes } from './routes/plans';
import { addProfileRoutes } from './routes/profile';
import { addTransfersRoutes } from './routes/transfers';
import { TestServer } from './TestServer';

export { TestServerError, TestServerTimeout } from './errors';
export type { TestServer };

/** Creates a test server with every feature's default routes. */
export function createTestServer(clock: Clock): TestServer {
  const server = new TestServer(clock);
  addAccountRoutes(server);
  addActivityRoutes(server);
  addCardsRoutes(server);
  addLockRoutes(server);
  addOnboardingRoutes(server);
  addPlansRoutes(server);
  addProfileRoutes(server);
  addTransfersRoutes(server);
  return server;
}
