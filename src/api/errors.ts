import { AxiosError, isAxiosError } from 'axios';

import { decodeUtf8 } from '../utils/decodeUtf8';
import type { Schema } from './types';

/** The server's codes, plus the two for a request that received no response. */
export type ApiErrorCode = Schema<'ErrorCode'> | 'network_error' | 'timeout';

/** A plain object, because RTK Query keeps errors in the Redux state. */
export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP status, when a response arrived. */
  status?: number;
  /** The request field that caused the error. */
  field?: string;
  /** When the request is allowed again, in RFC 3339. */
  retryAt?: string;
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    !(error instanceof Error) &&
    'code' in error
  );
}

/**
 * Whether the server may have executed the request. The caller must then look
 * up the result and must not send the request again.
 */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!isApiError(error)) {
    return false;
  }
  // An HTTP stack can resend a request, so a reused nonce means that the first copy arrived.
  return (
    error.status === undefined ||
    error.status >= 500 ||
    error.code === 'nonce_reused'
  );
}

/** Converts an axios failure. The result holds nothing of the request, such as its token or body. */
export function convertToApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return { code: 'internal_error' };
  }
  if (!error.response) {
    return {
      code:
        error.code === AxiosError.ECONNABORTED ? 'timeout' : 'network_error',
    };
  }
  const { status, data } = error.response;
  // A proxy's error page has no code.
  const { code = 'service_unavailable', field, retryAt } = parseErrorBody(data);
  return { code, status, field, retryAt };
}

/** Parses the body of a failed request of any `responseType`. */
function parseErrorBody(data: unknown): Partial<Schema<'Error'>> {
  try {
    if (data instanceof ArrayBuffer) {
      return JSON.parse(decodeUtf8(new Uint8Array(data)));
    }
    return typeof data === 'string' ? JSON.parse(data) : (data ?? {});
  } catch {
    return {};
  }
}
