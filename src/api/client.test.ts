import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';
import { TestServerError, TestServerTimeout } from '../../dev/testServer';
import { buildUser } from '../../dev/testServer/routes/onboarding';
import { ApiClient } from './client';
import { isOutcomeUnknown } from './errors';

const GET_USER = { path: '/me' };

function createClient() {
  const { server, services, device } = createTestEnvironment();
  const callbacks = {
    onTokensRefreshed: jest.fn(async () => {}),
    onSessionRevoked: jest.fn(),
    onServerTime: jest.fn(),
  };
  const client = new ApiClient({
    transport: services.api,
    getLanguage: () => 'fr',
    ...callbacks,
  });
  client.openSession({ accessToken: 'first', refreshToken: 'refresh' });
  return { client, server, device, ...callbacks };
}

function createClientWithExpiredToken() {
  const context = createClient();
  context.server.on('get', '/me', ({ headers }) => {
    if (headers.authorization === 'Bearer first') {
      throw new TestServerError(401, 'unauthorized');
    }
    return buildUser();
  });
  return context;
}

describe('ApiClient', () => {
  it('sends the access token and the language', async () => {
    const { client, server } = createClient();

    await client.send(GET_USER);

    expect(server.requests[0]?.headers).toMatchObject({
      'authorization': 'Bearer first',
      'accept-language': 'fr',
    });
  });

  it('keeps user text as one query value and omits undefined values', async () => {
    const { client, server } = createClient();

    await client.send({ path: '/me', params: { a: '+1&b=2', c: undefined } });

    expect(server.requests[0]?.query).toEqual({ a: '+1&b=2' });
  });

  it('refreshes once when three requests get 401 together', async () => {
    const { client, server } = createClientWithExpiredToken();

    const users = await Promise.all([1, 2, 3].map(() => client.send(GET_USER)));

    expect(users).toEqual([buildUser(), buildUser(), buildUser()]);
    expect(server.getRequests('post', '/tokens/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens', async () => {
    const { client, onTokensRefreshed } = createClientWithExpiredToken();

    await client.send(GET_USER);

    expect(onTokensRefreshed).toHaveBeenCalledWith({
      accessToken: 'refreshed-access-token',
      refreshToken: 'refreshed-refresh-token',
    });
  });

  it('keeps the session when the refresh times out', async () => {
    const { client, server, onSessionRevoked } = createClientWithExpiredToken();
    server.on('post', '/tokens/refresh', () => {
      throw new TestServerTimeout();
    });

    await expect(client.send(GET_USER)).rejects.toEqual({ code: 'timeout' });

    expect(onSessionRevoked).not.toHaveBeenCalled();
  });

  it('reports a revoked session when the refresh is refused', async () => {
    const { client, server, onSessionRevoked } = createClientWithExpiredToken();
    server.on('post', '/tokens/refresh', () => {
      throw new TestServerError(401, 'unauthorized');
    });

    await expect(client.send(GET_USER)).rejects.toMatchObject({ status: 401 });

    expect(onSessionRevoked).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a request that timed out', async () => {
    const { client, server } = createClient();
    server.on('get', '/me', () => {
      throw new TestServerTimeout();
    });

    await expect(client.send(GET_USER)).rejects.toEqual({ code: 'timeout' });

    expect(server.requests).toHaveLength(1);
  });

  it('discards a response that arrives after the session has closed', async () => {
    const { client, server } = createClient();
    server.on('get', '/me', () => {
      client.closeSession();
      return buildUser();
    });

    await expect(client.send(GET_USER)).rejects.toEqual({
      code: 'network_error',
    });
  });

  it('discards tokens that arrive after the session has closed', async () => {
    const { client, server, onTokensRefreshed } =
      createClientWithExpiredToken();
    server.on('post', '/tokens/refresh', () => {
      client.closeSession();
      return { accessToken: 'late', refreshToken: 'late' };
    });

    await expect(client.send(GET_USER)).rejects.toBeDefined();

    expect(onTokensRefreshed).not.toHaveBeenCalled();
  });

  it('reads the error code of a request for a file', async () => {
    const { client } = createClient();

    await expect(
      client.send({ path: '/unknown', responseType: 'arraybuffer' })
    ).rejects.toEqual({ code: 'not_found', status: 404 });
  });
});

describe('isOutcomeUnknown', () => {
  it.each([
    [{ code: 'timeout' }, true],
    [{ code: 'network_error' }, true],
    [{ code: 'internal_error', status: 500 }, true],
    [{ code: 'nonce_reused', status: 409 }, true],
    [{ code: 'insufficient_funds', status: 422 }, false],
  ])('of %j is %s', (error, expected) => {
    expect(isOutcomeUnknown(error)).toBe(expected);
  });
});
