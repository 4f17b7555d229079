import type { ApiRequest } from './types';

export interface SerializedRequest extends Pick<
  ApiRequest,
  'responseType' | 'timeoutMs'
> {
  method: string;
  /** The path and query. */
  url: string;
  body?: string | FormData;
  contentType?: string;
}

/** Produces the exact URL and body that are sent, which are also what a confirmation signs. */
export function serializeRequest(request: ApiRequest): SerializedRequest {
  const { method = 'GET', path, params = {}, body, ...options } = request;
  const query = Object.entries(params)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`
    )
    .join('&');
  const url = query ? `${path}?${query}` : path;
  return { method, url, ...serializeBody(body), ...options };
}

function serializeBody(body: ApiRequest['body']) {
  if (body === undefined) {
    return {};
  }
  return body instanceof FormData
    ? { body, contentType: 'multipart/form-data' }
    : { body: JSON.stringify(body), contentType: 'application/json' };
}
