import type { components } from './schema.gen';

/** A named schema of server/api/openapi.yaml, such as `Schema<'Account'>`. */
export type Schema<Name extends keyof components['schemas']> =
  components['schemas'][Name];

export interface ApiRequest {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Query parameters. Undefined values are omitted. */
  params?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON, or as multipart when it is a `FormData`. */
  body?: object;
  responseType?: 'json' | 'text' | 'arraybuffer';
  timeoutMs?: number;
}
