import { useTranslation } from 'react-i18next';

import { useValidators } from '../../hooks/useValidators';
import { FormPasswordField } from '../common';
import type { ChainedFieldProps } from './useFieldChain';

/** The form field `newPassword`. */
export function NewPasswordField(props: ChainedFieldProps) {
  const { t } = useTranslation();
  const validators = useValidators();

  return (
    <FormPasswordField
      name="newPassword"
      label={t('profile.password.new')}
      hint={t('profile.password.hint')}
      validate={validators.newPassword}
      autoComplete="new-password"
      {...props}
    />
  );
}
