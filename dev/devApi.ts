/** A JSON client for the development server's /dev routes. */
export interface DevApi {
  get<Reply>(path: string): Promise<Reply>;
  post<Reply = void>(path: string, body?: object): Promise<Reply>;
  put<Reply = void>(path: string, body: object): Promise<Reply>;
  /** The server's business clock minus the real time. */
  getClockOffsetMs(): Promise<number>;
}

export function createDevApi(baseUrl: string): DevApi {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} status=${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    async getClockOffsetMs() {
      const { now } = await sendRequest('GET', '/dev/clock');
      return Date.parse(now) - Date.now();
    },
  };
}
