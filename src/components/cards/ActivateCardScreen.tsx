import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshCards, useListCardsQuery } from '../../api/endpoints/cards';
import { isApiError } from '../../api/errors';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import {
  Button,
  OfflineBanner,
  ResultScreen,
  Screen,
  TextField,
} from '../common';
import { CardPreview } from './components/CardPreview';
import { PinEntry } from './components/PinEntry';

export function ActivateCardScreen({ route }: ScreenProps<'ActivateCard'>) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const dispatch = useAppDispatch();
  const { sendConfirmed } = useConfirmation();
  const { cardId } = route.params;
  const { data } = useListCardsQuery();
  const card = data?.cards.find(({ id }) => id === cardId);
  const remainingAttempts = card?.delivery?.remainingActivationAttempts;
  const [step, setStep] = useState<'digits' | 'pin' | 'done'>('digits');
  const [last4, setLast4] = useState('');
  const [digitsError, setDigitsError] = useState<'length' | 'mismatch'>();

  function submitDigits() {
    if (last4.length === 4) {
      setStep('pin');
    } else {
      setDigitsError('length');
    }
  }

  function changeDigits(text: string) {
    // Keeps the last four digits of a pasted full number.
    setLast4(text.replace(/\D/g, '').slice(-4));
    setDigitsError(undefined);
  }

  async function submitPin(pin: string) {
    try {
      const outcome = await sendConfirmed({
        request: {
          method: 'POST',
          path: `/cards/${cardId}/activation`,
          body: { last4, pin },
        },
        reason: t('cards.prompts.activate'),
        invalidates: ['Card'],
      });
      if (outcome.status === 'sent') {
        setStep('done');
      }
    } catch (error) {
      await dispatch(refreshCards());
      if (!isApiError(error) || error.code !== 'card_digits_mismatch') {
        return describeError(error);
      }
      setDigitsError('mismatch');
      setStep('digits');
    }
    return undefined;
  }

  // After a lost reply, the card list shows whether the activation went through.
  if (step === 'done' || card?.status === 'active') {
    return (
      <ResultScreen
        status="success"
        title={t('cards.activation.successTitle')}
        description={t('cards.activation.successDescription')}
      />
    );
  }
  if (remainingAttempts === 0) {
    return (
      <ResultScreen
        status="failure"
        title={t('cards.activation.lockedTitle')}
        description={t('errors.card_activation_locked')}
      />
    );
  }

  if (step === 'pin') {
    return <PinStep onSubmit={submitPin} onBack={() => setStep('digits')} />;
  }

  const errorMessages = {
    length: t('cards.activation.digitsLength'),
    mismatch: t('cards.activation.mismatch', { count: remainingAttempts }),
  };

  return (
    <Screen
      title={t('cards.activation.action')}
      progress={0.5}
      heading={t('cards.activation.heading')}
      description={t('cards.activation.description')}
      footer={<Button label={t('common.continue')} onPress={submitDigits} />}
    >
      <OfflineBanner />
      <TextField
        label={t('cards.activation.digits')}
        prefix="•••• •••• ••••"
        value={last4}
        onChangeText={changeDigits}
        error={digitsError && errorMessages[digitsError]}
        keyboardType="number-pad"
        autoComplete="off"
        autoFocus
        onSubmitEditing={submitDigits}
      />
      <CardPreview holderName={data?.holderName} last4={last4.padEnd(4, '_')} />
    </Screen>
  );
}

interface PinStepProps {
  onSubmit: (pin: string) => Promise<string | undefined>;
  onBack: () => void;
}

function PinStep({ onSubmit, onBack }: PinStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  usePreventRemove(true, onBack);

  return (
    <Screen
      title={t('cards.activation.action')}
      progress={1}
      onLeadingPress={onBack}
    >
      <OfflineBanner />
      <PinEntry onSubmit={onSubmit} disabled={isOffline} />
    </Screen>
  );
}
