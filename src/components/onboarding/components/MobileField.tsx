import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { useValidators } from '../../../hooks/useValidators';
import { FormPhoneField } from '../../common';
import type { ChainedFieldProps } from '../hooks/useFieldChain';

interface MobileFieldProps extends ChainedFieldProps {
  defaultCountry: string;
}

/** The form fields `phone` and `phoneCountry`. The latter is unset until the user changes the calling code. */
export function MobileField({ defaultCountry, ...props }: MobileFieldProps) {
  const { t } = useTranslation();
  const validators = useValidators();
  const { input } = useField<string>('phoneCountry');
  const country = input.value || defaultCountry;

  // The key registers the field again, because a form keeps a field's first validator.
  return (
    <FormPhoneField
      key={country}
      name="phone"
      label={t('onboarding.fields.phone')}
      country={country}
      onCountryChange={input.onChange}
      validate={validators.phone(country)}
      {...props}
    />
  );
}
