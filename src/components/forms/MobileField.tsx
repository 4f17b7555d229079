import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { useValidators } from '../../hooks/useValidators';
import { FormPhoneField } from '../common';
import type { ChainedFieldProps } from './useFieldChain';

interface MobileFieldProps extends ChainedFieldProps {
  defaultCountry: string;
}

/** The form fields `phone` and `phoneCountry`. The latter is unset until the user changes the calling code. */
export function MobileField({ defaultCountry, ...props }: MobileFieldProps) {
  const { t } = useTranslation();
  const validators = useValidators();
  const { input } = useField<string>('phoneCountry');

  // The form validates before the next render, so the country comes from its values.
  function validatePhone(phone: string, values: { phoneCountry?: string }) {
    return validators.phone(values.phoneCountry ?? defaultCountry)(phone);
  }

  return (
    <FormPhoneField
      name="phone"
      label={t('onboarding.fields.phone')}
      country={input.value || defaultCountry}
      onCountryChange={input.onChange}
      validate={validatePhone}
      {...props}
    />
  );
}
