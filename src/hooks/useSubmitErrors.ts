import { FORM_ERROR } from 'final-form';
import { useCallback } from 'react';

import { convertToApiError } from '../api/errors';
import { useServices } from '../services';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that converts a failed request to the result of a form's
 * `onSubmit`: an error beside one of `fieldNames`, or else the form's `submitError`.
 * It also plays the error haptic.
 */
export function useSubmitErrors() {
  const { haptics } = useServices();
  const describeError = useErrorMessage();
  return useCallback(
    (error: unknown, fieldNames: readonly string[] = []) => {
      haptics.trigger('error');
      const { field } = convertToApiError(error);
      const name = field && fieldNames.includes(field) ? field : FORM_ERROR;
      return { [name]: describeError(error) };
    },
    [describeError, haptics]
  );
}
