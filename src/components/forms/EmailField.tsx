import { useTranslation } from 'react-i18next';

import { useValidators } from '../../hooks/useValidators';
import { FormTextField } from '../common';
import type { ChainedFieldProps } from './useFieldChain';

/** The form field `email`. */
export function EmailField(props: ChainedFieldProps) {
  const { t } = useTranslation();
  const validators = useValidators();

  return (
    <FormTextField
      name="email"
      label={t('onboarding.fields.email')}
      validate={validators.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
