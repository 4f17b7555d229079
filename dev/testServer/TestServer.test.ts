import axios from 'axios';
import { TestServerError, TestServerTimeout } from './errors';
import { TestServer } from './TestServer';

function createClient() {
  const server = new TestServer({ now: () => 0 });
  const { baseUrl, httpAdapter } = server.transport;
  const client = axios.create({ baseURL: baseUrl, adapter: httpAdapter });
  return { server, client };
}

describe('TestServer', () => {
  it('passes path parameters and the body to the handler', async () => {
    const { server, client } = createClient();
    server.on('patch', '/transactions/{id}/category', ({ params, body }) => {
      throw new TestServerError(404, 'not_found', {
        message: `${params.id} ${body.category}`,
      });
    });

    const reply = client.patch('/transactions/7/category', {
      category: 'bills',
    });

    await expect(reply).rejects.toMatchObject({
      response: {
        status: 404,
        data: { code: 'not_found', message: '7 bills' },
      },
    });
  });

  it('fails a request without a response when the handler times out', async () => {
    const { server, client } = createClient();
    server.on('get', '/home', () => {
      throw new TestServerTimeout();
    });

    await expect(client.get('/home')).rejects.toMatchObject({
      code: 'ECONNABORTED',
    });
  });
});
