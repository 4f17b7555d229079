import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ApiErrorCode, isOutcomeUnknown } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { formatCountdown } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';
import { Button, OneTimeCodeField, Screen, useToast } from '../common';
import { EditDestinationSheet } from './EditDestinationSheet';
import { useVerification, type VerificationHandler } from './useVerification';

const OTP_LENGTH = 6;
const SIGN_UP_PROGRESS = { sms: 0.7, email: 0.9 };
const RESTART_CODES: ApiErrorCode[] = [
  'otp_attempts_exceeded',
  'verification_expired',
];
const CONTACT_IN_USE_CODES: ApiErrorCode[] = ['email_in_use', 'phone_in_use'];

interface OtpScreenProps {
  verification: Schema<'Verification'>;
  title?: string;
  /** Set during a sign-up, whose contacts can still be edited. */
  signUp?: { country: string; onSignIn(): void };
  /** Receives the result of the last step. What it throws is shown below the field. */
  onComplete: VerificationHandler;
  /** Returns to the form that started the verification. */
  onRestart(): void;
}

interface ResendButtonProps {
  resendAt: string;
  disabled: boolean;
  onPress(): void;
}

function ResendButton({ resendAt, disabled, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(resendAt);
  const label =
    secondsLeft > 0
      ? t('onboarding.otp.resendIn', { time: formatCountdown(secondsLeft) })
      : t('onboarding.otp.resend');

  return (
    <Button
      variant="text"
      label={label}
      disabled={disabled || secondsLeft > 0}
      onPress={onPress}
    />
  );
}

/** Asks for each one-time code of a verification in turn. */
export function OtpScreen(props: OtpScreenProps) {
  const { title, signUp, onRestart } = props;
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const showToast = useToast();
  const { verification, error, isBusy, ...actions } = useVerification(
    props.verification,
    props.onComplete
  );
  const [code, setCode] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const isTyping = code.length > 0 && code.length < OTP_LENGTH;
  const { channel, step, stepCount } = verification;
  const destination =
    channel === 'sms'
      ? formatPhone(verification.destination).replace(/ /g, '\u00a0')
      : verification.destination;

  async function submitCode(text: string) {
    const failure = await actions.verifyCode(text);
    // A code that may not have reached the server stays in the field for another try.
    if (!isOutcomeUnknown(failure)) {
      setCode('');
    }
  }

  function changeCode(text: string) {
    if (isBusy) {
      return;
    }
    setCode(text);
    if (text.length === OTP_LENGTH) {
      submitCode(text);
    }
  }

  async function resendCode() {
    const failure = await actions.resendCode();
    if (!failure) {
      showToast(t('onboarding.otp.resent'));
    }
  }

  function renderPrimaryButton() {
    if (error && RESTART_CODES.includes(error.code)) {
      return <Button label={t('onboarding.otp.restart')} onPress={onRestart} />;
    }
    if (error && signUp && CONTACT_IN_USE_CODES.includes(error.code)) {
      return (
        <Button
          label={t('onboarding.signIn.submit')}
          onPress={signUp.onSignIn}
        />
      );
    }
    return (
      <Button
        label={t('common.continue')}
        disabled={code.length < OTP_LENGTH}
        busy={isBusy}
        onPress={() => submitCode(code)}
      />
    );
  }

  return (
    <Screen
      title={title}
      onLeadingPress={onRestart}
      progress={signUp && SIGN_UP_PROGRESS[channel]}
      heading={t(`onboarding.otp.heading.${channel}`)}
      description={t('onboarding.otp.description', { destination })}
      footer={renderPrimaryButton()}
    >
      <OneTimeCodeField
        label={t(`onboarding.otp.label.${channel}`)}
        hint={
          stepCount > 1
            ? t('onboarding.otp.step', { step, stepCount })
            : undefined
        }
        value={code}
        onChangeText={changeCode}
        error={error && !isTyping ? describeError(error) : undefined}
        autoFocus
      />
      <View>
        <ResendButton
          resendAt={verification.resendAt}
          disabled={isBusy}
          onPress={resendCode}
        />
        {signUp && (
          <Button
            variant="text"
            label={t(`onboarding.otp.edit.${channel}`)}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      {signUp && (
        <EditDestinationSheet
          visible={isEditing}
          channel={channel}
          country={signUp.country}
          onSubmit={actions.changeDestination}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
