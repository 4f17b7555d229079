import type { components } from '../../src/api/schema.gen';

type ErrorBody = components['schemas']['Error'];

/** Throw it from a route handler to reply with a coded error. */
export class TestServerError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: ErrorBody['code'],
    details: Partial<Omit<ErrorBody, 'code'>> = {}
  ) {
    super(`test server error status=${status} code=${code}`);
    this.body = { code, message: this.message, ...details };
  }
}

/** Throw it from a route handler to lose the reply after the handler's effects. */
export class TestServerTimeout extends Error {}
