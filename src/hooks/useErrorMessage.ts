import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '../api/errors';
import { translateErrorCode } from '../api/translateErrorCode';
import { useFormat } from './useFormat';

/** Returns a function that gives the user's message for any thrown value or query error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    (error) => {
      const { code, retryAt } = convertToApiError(error);
      const message = translateErrorCode(t, code);
      return code === 'temporarily_restricted' && retryAt
        ? t('lock.restrictedUntil', { message, time: format.dateTime(retryAt) })
        : message;
    },
    [format, t]
  );
}
