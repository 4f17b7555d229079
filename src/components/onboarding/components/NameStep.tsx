import { useTranslation } from 'react-i18next';

import { useValidators } from '../../../hooks/useValidators';
import { FormTextField, Screen } from '../../common';
import { SubmitButton, useFieldChain } from '../../forms';
import { DateOfBirthField } from './DateOfBirthField';

const MAX_NAME_LENGTH = 60;

export function NameStep({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const validateName = useValidators().requiredText(MAX_NAME_LENGTH);
  const chainField = useFieldChain(['firstName', 'lastName']);

  return (
    <Screen
      progress={progress}
      heading={t('onboarding.identity.name.heading')}
      description={t('onboarding.identity.name.description')}
      footer={<SubmitButton label={t('common.continue')} />}
    >
      <FormTextField
        name="firstName"
        label={t('onboarding.fields.firstName')}
        validate={validateName}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...chainField('firstName')}
      />
      <FormTextField
        name="lastName"
        label={t('onboarding.fields.lastName')}
        validate={validateName}
        autoComplete="family-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...chainField('lastName')}
        onSubmitEditing={undefined}
      />
      <DateOfBirthField />
    </Screen>
  );
}
