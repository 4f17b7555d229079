import Gift from 'lucide-react-native/icons/gift';
import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { useValidators } from '../../../hooks/useValidators';
import {
  Button,
  FormPasswordField,
  FormTextField,
  Screen,
  Spacer,
} from '../../common';
import {
  EmailField,
  MobileField,
  SubmitButton,
  useFieldChain,
} from '../../forms';
import { TermsNotice } from './TermsNotice';

const MAX_REFERRAL_CODE_LENGTH = 32;

export interface SignUpValues {
  email: string;
  phone: string;
  phoneCountry?: string;
  password: string;
  referralCode?: string;
}

function ReferralCodeField() {
  const { t } = useTranslation();
  const form = useForm<SignUpValues>();
  const validators = useValidators();
  const [isOpen, setIsOpen] = useState(
    form.getState().values.referralCode !== undefined
  );

  if (!isOpen) {
    return (
      <Button
        variant="text"
        icon={Gift}
        label={t('onboarding.details.addReferralCode')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <FormTextField
      name="referralCode"
      label={t('onboarding.fields.referralCode')}
      validate={validators.maxLength(MAX_REFERRAL_CODE_LENGTH)}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => form.submit()}
    />
  );
}

export function SignUpDetailsStep({ country }: { country: string }) {
  const { t } = useTranslation();
  const validators = useValidators();
  const chainField = useFieldChain(['email', 'phone', 'password']);

  return (
    <Screen
      progress={0.45}
      heading={t('onboarding.details.heading')}
      description={t('onboarding.details.description')}
      footer={<SubmitButton label={t('common.continue')} />}
    >
      <EmailField {...chainField('email')} />
      <MobileField defaultCountry={country} {...chainField('phone')} />
      <FormPasswordField
        name="password"
        label={t('onboarding.fields.password')}
        hint={t('onboarding.details.passwordHint')}
        validate={validators.newPassword}
        autoComplete="new-password"
        {...chainField('password')}
      />
      <ReferralCodeField />
      <Spacer />
      <TermsNotice />
    </Screen>
  );
}
