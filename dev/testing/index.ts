export { TestServerError, TestServerTimeout } from '../testServer';
export type { TestServer } from '../testServer';
export {
  createTestEnvironment,
  type TestEnvironment,
} from './createTestEnvironment';
export {
  enterCode,
  openRoute,
  renderApp,
  renderWithServices,
  restartApp,
  TEST_TOKENS,
  unlockApp,
} from './render';
export { pressButton, typeText } from './userActions';
