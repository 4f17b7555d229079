import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useValidators } from '../../hooks/useValidators';
import { FormPasswordField, OfflineBanner, Screen, Spacer } from '../common';
import { EmailField, SubmitButton, useFieldChain } from '../forms';
import { VerifiedForm } from '../verification';
import { LostPhoneResult } from './components/LostPhoneResult';
import { SupportContact } from './components/SupportContact';

const FIELD_NAMES = ['email', 'password'] as const;

function ReportStep() {
  const { t } = useTranslation();
  const validators = useValidators();
  const chainField = useFieldChain(FIELD_NAMES);

  return (
    <Screen
      heading={t('recovery.lostPhone.heading')}
      description={t('recovery.lostPhone.description')}
      footer={<SubmitButton label={t('recovery.lostPhone.submit')} />}
    >
      <OfflineBanner />
      <EmailField {...chainField('email')} />
      <FormPasswordField
        name="password"
        label={t('onboarding.fields.password')}
        validate={validators.required}
        autoComplete="current-password"
        {...chainField('password')}
      />
      <Spacer />
      <SupportContact />
    </Screen>
  );
}

export function LostPhoneScreen() {
  const client = useApiClient();
  const [isSecured, setIsSecured] = useState(false);

  function startReport({ email, password }: Schema<'LostPhoneRequest'>) {
    return client.send<Schema<'Verification'>>({
      method: 'POST',
      path: '/recovery/lost-phone',
      body: { email: email.trim(), password },
    });
  }

  return isSecured ? (
    <LostPhoneResult />
  ) : (
    <VerifiedForm
      fieldNames={FIELD_NAMES}
      onSubmit={startReport}
      onComplete={() => setIsSecured(true)}
    >
      <ReportStep />
    </VerifiedForm>
  );
}
