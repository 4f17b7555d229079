import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ApiTransport, Clock, SocketHandlers } from '../../src/services';
import { TestServerError, TestServerTimeout } from './errors';
import type {
  Method,
  PathWith,
  RouteHandler,
  RouteRequest,
  TestRequest,
} from './types';

interface Route {
  method: Method;
  template: string;
  handler(request: TestRequest): unknown;
}

/** Returns the path parameters, or null if `path` does not fit `template`. */
function matchPath(template: string, path: string) {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(path);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): TestRequest {
  const url = new URL(axios.getUri(config));
  const headers = Object.entries(config.headers.toJSON()).map(
    ([name, value]) => [name.toLowerCase(), String(value)]
  );
  return {
    method: config.method as Method,
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(headers),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** An in-memory stand-in for the API, with routes typed from the OpenAPI file. */
export class TestServer {
  readonly requests: TestRequest[] = [];
  /** The messages that the app has sent on its sockets. */
  readonly socketMessages: string[] = [];
  readonly transport: ApiTransport = {
    baseUrl: 'https://api.florin.test',
    httpAdapter: (config) => this.handleRequest(config),
    openSocket: (_path, handlers) => this.openSocket(handlers),
  };

  private readonly routes = new Map<string, Route>();
  private readonly sockets = new Set<SocketHandlers>();

  constructor(readonly clock: Clock) {}

  /** Sets the handler of an operation, replacing any earlier one. */
  on<M extends Method, P extends PathWith<M>>(
    method: M,
    template: P,
    handler: RouteHandler<M, P>
  ): void {
    this.routes.set(`${method} ${template}`, { method, template, handler });
  }

  getRequests<M extends Method, P extends PathWith<M>>(
    method: M,
    template: P
  ): RouteRequest<M, P>[] {
    return this.requests.filter(
      (request) =>
        request.method === method && matchPath(template, request.path)
    ) as RouteRequest<M, P>[];
  }

  /** Sends `event` as JSON on every open socket. */
  emit(event: object): void {
    this.sockets.forEach((socket) => socket.onMessage(JSON.stringify(event)));
  }

  closeSockets(): void {
    const openSockets = [...this.sockets];
    this.sockets.clear();
    openSockets.forEach((socket) => socket.onClose());
  }

  private openSocket(handlers: SocketHandlers) {
    this.sockets.add(handlers);
    Promise.resolve().then(
      () => this.sockets.has(handlers) && handlers.onOpen()
    );
    return {
      send: (text: string) => this.socketMessages.push(text),
      close: () => this.sockets.delete(handlers),
    };
  }

  private findRoute({ method, path }: TestRequest): Route | undefined {
    return (
      this.routes.get(`${method} ${path}`) ??
      [...this.routes.values()].find(
        (route) => route.method === method && matchPath(route.template, path)
      )
    );
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig
  ): Promise<AxiosResponse> {
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      // Serialized so that the app and the route handlers share no objects.
      data: data instanceof ArrayBuffer ? data : (JSON.stringify(data) ?? ''),
      headers: { 'x-server-time': new Date(this.clock.now()).toISOString() },
      config,
    });

    try {
      const data = await this.runHandler(parseRequest(config));
      return createResponse(data === undefined ? 204 : 200, data);
    } catch (error) {
      if (error instanceof TestServerTimeout) {
        throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
      }
      if (!(error instanceof TestServerError)) {
        throw error;
      }
      const response = createResponse(error.status, error.body);
      if (!config.validateStatus || config.validateStatus(error.status)) {
        return response;
      }
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(error.message, code, config, undefined, response);
    }
  }

  private runHandler(request: TestRequest): unknown {
    this.requests.push(request);
    const route = this.findRoute(request);
    if (!route) {
      throw new TestServerError(404, 'not_found');
    }
    request.params = matchPath(route.template, request.path);
    return route.handler(request);
  }
}
