import type { TFunction } from 'i18next';

import type { ApiErrorCode } from './errors';

/** Returns the user's message for `code`. The typed key fails to compile when a code has no text. */
export function translateErrorCode(t: TFunction, code: ApiErrorCode): string {
  // A newer server can send a code that this version of the app does not know.
  return t([`errors.${code}`, 'errors.internal_error']);
}
