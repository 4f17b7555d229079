/** A JSON client for the development server's /dev routes. */
export interface DevApi {
  get<Reply>(path: string): Promise<Reply>;
  post<Reply = void>(path: string, body?: object): Promise<Reply>;
  put<Reply = void>(path: string, body: object): Promise<Reply>;
}

/** Resolves to the parsed reply, and rejects unless the status is 2xx. */
export async function sendJsonRequest<Reply>(
  method: string,
  url: string,
  body?: object,
  headers: Record<string, string> = {}
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: {
      ...headers,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} status=${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Reply);
}

export function createDevApi(baseUrl: string): DevApi {
  return {
    get: (path) => sendJsonRequest('GET', baseUrl + path),
    post: (path, body = {}) => sendJsonRequest('POST', baseUrl + path, body),
    put: (path, body) => sendJsonRequest('PUT', baseUrl + path, body),
  };
}
