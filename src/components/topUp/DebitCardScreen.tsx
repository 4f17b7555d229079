import { FORM_ERROR } from 'final-form';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { type ApiErrorCode, convertToApiError } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { createUuid } from '../../utils/createUuid';
import { Banner, Button, OfflineBanner, Screen } from '../common';
import { DebitCardFields } from './components/DebitCardFields';
import { extractDigits } from './debitCardInput';
import { useSubmitTopUp } from './hooks/useSubmitTopUp';

type DebitCard = Schema<'DebitCard'>;

const FIELD_BY_ERROR_CODE: Partial<Record<ApiErrorCode, keyof DebitCard>> = {
  invalid_card_number: 'number',
  debit_card_expired: 'expiry',
};

export function DebitCardScreen({
  navigation,
  route,
}: ScreenProps<'DebitCard'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const submitTopUp = useSubmitTopUp();
  const { amountMinor, currency } = route.params;
  // One key for the life of the screen, so a second tap cannot charge the card again.
  const [idempotencyKey] = useState(
    () => route.params.idempotencyKey ?? createUuid()
  );
  const amount = format.money(amountMinor, currency);

  async function submitCard(card: DebitCard) {
    // The return key can submit while the button is disabled.
    if (isOffline) {
      return undefined;
    }
    const attempt = { idempotencyKey, amountMinor, currency };
    try {
      await submitTopUp(attempt, {
        ...card,
        number: extractDigits(card.number),
      });
    } catch (error) {
      return {
        [FIELD_BY_ERROR_CODE[convertToApiError(error).code] ?? FORM_ERROR]:
          describeError(error),
      };
    }
    // The reset unmounts the form with its card data, and Back then leads to Home.
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'TopUpResult', params: attempt }],
    });
    return undefined;
  }

  return (
    <Form<DebitCard>
      onSubmit={submitCard}
      subscription={{ submitting: true, submitError: true }}
    >
      {({ handleSubmit, submitting, submitError }) => (
        <Screen
          title={t('topUp.card.title')}
          heading={t('topUp.card.heading', { amount })}
          footer={
            <Button
              label={t('topUp.card.submit', { amount })}
              variant="positive"
              disabled={isOffline}
              busy={submitting}
              onPress={handleSubmit}
            />
          }
        >
          <OfflineBanner />
          {submitError ? <Banner tone="danger" message={submitError} /> : null}
          <DebitCardFields />
          <Banner icon={Lock} message={t('topUp.card.privacy')} />
        </Screen>
      )}
    </Form>
  );
}
