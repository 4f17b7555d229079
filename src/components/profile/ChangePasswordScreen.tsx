import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import { useValidators } from '../../hooks/useValidators';
import {
  AppText,
  FormPasswordField,
  OfflineBanner,
  ResultScreen,
  Screen,
  Spacer,
} from '../common';
import { NewPasswordField, SubmitButton, useFieldChain } from '../forms';

const FIELD_NAMES = ['currentPassword', 'newPassword'] as const;

function PasswordsStep() {
  const { t } = useTranslation();
  const validators = useValidators();
  const chainField = useFieldChain(FIELD_NAMES);

  return (
    <Screen
      heading={t('profile.password.heading')}
      description={t('profile.password.description')}
      footer={<SubmitButton label={t('profile.password.submit')} />}
    >
      <OfflineBanner />
      <FormPasswordField
        name="currentPassword"
        label={t('profile.password.current')}
        validate={validators.required}
        autoComplete="current-password"
        {...chainField('currentPassword')}
      />
      <NewPasswordField {...chainField('newPassword')} />
      <Spacer />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('profile.password.forgotten')}
      </AppText>
    </Screen>
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { sendConfirmed } = useConfirmation();
  const buildSubmitErrors = useSubmitErrors();
  const [isChanged, setIsChanged] = useState(false);

  async function changePassword(body: Schema<'PasswordChange'>) {
    try {
      const outcome = await sendConfirmed({
        request: { method: 'PUT', path: '/me/password', body },
        reason: t('profile.password.heading'),
        invalidates: ['Device'],
      });
      setIsChanged(outcome.status === 'sent');
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error, FIELD_NAMES);
    }
  }

  return isChanged ? (
    <ResultScreen
      status="success"
      title={t('profile.password.changed')}
      description={t('profile.password.changedDetail')}
    />
  ) : (
    <Form onSubmit={changePassword} subscription={{}}>
      {() => <PasswordsStep />}
    </Form>
  );
}
