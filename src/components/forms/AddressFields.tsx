import { useTranslation } from 'react-i18next';

import { useValidators } from '../../hooks/useValidators';
import { FormTextField } from '../common';
import { useFieldChain } from './useFieldChain';

export const ADDRESS_FIELD_NAMES = [
  'line1',
  'line2',
  'postalCode',
  'city',
] as const;

/** The fields of a `HomeAddress` in the enclosing form. */
export function AddressFields() {
  const { t } = useTranslation();
  const validators = useValidators();
  const chainField = useFieldChain(ADDRESS_FIELD_NAMES);

  return (
    <>
      <FormTextField
        name="line1"
        label={t('onboarding.fields.line1')}
        validate={validators.requiredText(100)}
        autoComplete="address-line1"
        {...chainField('line1')}
      />
      <FormTextField
        name="line2"
        label={t('onboarding.fields.line2')}
        validate={validators.maxLength(100)}
        autoComplete="address-line2"
        {...chainField('line2')}
      />
      <FormTextField
        name="postalCode"
        label={t('onboarding.fields.postalCode')}
        validate={validators.requiredText(12)}
        autoComplete="postal-code"
        autoCapitalize="characters"
        {...chainField('postalCode')}
      />
      <FormTextField
        name="city"
        label={t('onboarding.fields.city')}
        validate={validators.requiredText(60)}
        textContentType="addressCity"
        {...chainField('city')}
      />
    </>
  );
}
