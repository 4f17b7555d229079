import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useLanguage } from '../../hooks/useLanguage';
import { OfflineBanner, Screen, Spacer } from '../common';
import { EmailField, SubmitButton, useFieldChain } from '../forms';
import { VerifiedForm } from '../verification';
import { NewPasswordForm } from './components/NewPasswordForm';
import { SupportContact } from './components/SupportContact';

const FIELD_NAMES = ['email'] as const;

function EmailStep() {
  const { t } = useTranslation();
  const chainField = useFieldChain(FIELD_NAMES);

  return (
    <Screen
      heading={t('recovery.password.heading')}
      description={t('recovery.password.description')}
      footer={<SubmitButton label={t('onboarding.otp.sendCode')} />}
    >
      <OfflineBanner />
      <EmailField {...chainField('email')} />
      <Spacer />
      <SupportContact />
    </Screen>
  );
}

export function ForgotPasswordScreen() {
  const client = useApiClient();
  const language = useLanguage();
  const [resetToken, setResetToken] = useState<string>();

  function startReset({ email }: { email: string }) {
    const body: Schema<'PasswordResetRequest'> = {
      email: email.trim(),
      language,
    };
    return client.send<Schema<'Verification'>>({
      method: 'POST',
      path: '/recovery/password',
      body,
    });
  }

  return resetToken ? (
    <NewPasswordForm resetToken={resetToken} />
  ) : (
    <VerifiedForm
      fieldNames={FIELD_NAMES}
      onSubmit={startReset}
      onComplete={(result) => setResetToken(result.resetToken)}
    >
      <EmailStep />
    </VerifiedForm>
  );
}
