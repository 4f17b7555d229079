import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '../api/errors';
import { translateErrorCode } from '../api/translateErrorCode';

/** Returns a function that gives the user's message for any thrown value or query error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => translateErrorCode(t, convertToApiError(error).code),
    [t]
  );
}
