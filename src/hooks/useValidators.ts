import { utf8ToBytes } from '@noble/hashes/utils.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizePhone } from '../utils/phone';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTE_COUNT = 72;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Returns the message to show beside the field, or undefined for a valid value. */
export type Validator = (value: string | undefined) => string | undefined;

/** Field validators that give an answer before the request. The server checks the same rules again. */
export function useValidators() {
  const { t } = useTranslation();

  return useMemo(() => {
    const required: Validator = (value = '') =>
      value.trim() === '' ? t('common.validation.required') : undefined;

    const maxLength =
      (max: number): Validator =>
      (value = '') =>
        [...value].length > max
          ? t('common.validation.tooLong', { max })
          : undefined;

    const requiredText =
      (max: number): Validator =>
      (value) =>
        required(value) ?? maxLength(max)(value);

    const email: Validator = (value = '') =>
      EMAIL_PATTERN.test(value.trim())
        ? maxLength(MAX_EMAIL_LENGTH)(value)
        : t('errors.invalid_email');

    const phone =
      (country: string): Validator =>
      (value = '') =>
        normalizePhone(value, country) ? undefined : t('errors.invalid_phone');

    const newPassword: Validator = (value = '') => {
      if ([...value].length < MIN_PASSWORD_LENGTH) {
        return t('errors.password_too_short');
      }
      return utf8ToBytes(value).length > MAX_PASSWORD_BYTE_COUNT
        ? t('errors.password_too_long')
        : undefined;
    };

    return { required, maxLength, requiredText, email, phone, newPassword };
  }, [t]);
}
