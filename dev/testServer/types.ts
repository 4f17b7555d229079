import type { paths } from '../../src/api/schema.gen';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that have an operation for method `M`. */
export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<Message, Fallback> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : Fallback;

type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>, unknown>
  : never;

/** The JSON of the 200 response, bytes for a file, and nothing for a 204. */
type ResponseBody<Operation> = Operation extends {
  responses: { 200: infer Response };
}
  ? JsonContent<Response, ArrayBuffer>
  : void;

type PathParams<Operation> = Operation extends {
  parameters: { path: infer Params };
}
  ? Record<keyof Params, string>
  : unknown;

export interface TestRequest<Body = unknown, Params = unknown> {
  method: Method;
  path: string;
  params: Params;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Body;
}

export type RouteRequest<M extends Method, P extends PathWith<M>> = TestRequest<
  RequestBody<paths[P][M]>,
  PathParams<paths[P][M]>
>;

export type RouteHandler<M extends Method, P extends PathWith<M>> = (
  request: RouteRequest<M, P>
) => ResponseBody<paths[P][M]> | Promise<ResponseBody<paths[P][M]>>;
