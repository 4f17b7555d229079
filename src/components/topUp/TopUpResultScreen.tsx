import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import {
  Button,
  OfflineBanner,
  type ResultStatus,
  ResultView,
  Screen,
} from '../common';
import { useSavedAttempt } from './hooks/useSavedAttempt';
import { type TopUpOutcome, useTopUpOutcome } from './hooks/useTopUpOutcome';

const RESULT_STATUSES: Record<TopUpOutcome, ResultStatus> = {
  completed: 'success',
  pending: 'pending',
  unknown: 'pending',
  notReceived: 'neutral',
  card_declined: 'failure',
  not_charged: 'failure',
};

export function TopUpResultScreen({
  navigation,
  route,
}: ScreenProps<'TopUpResult'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const savedAttempt = useSavedAttempt();
  const { idempotencyKey, amountMinor, currency } = route.params;
  const { outcome, transactionId } = useTopUpOutcome(idempotencyKey);
  const status = RESULT_STATUSES[outcome];
  const returnToTabs = () => navigation.popTo('Tabs');

  // An attempt stays saved until the user leaves with an answer from the server.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => outcome !== 'unknown' && savedAttempt.remove()
      ),
    [navigation, outcome, savedAttempt]
  );

  function retryTopUp() {
    // The first request can still arrive late. With the same key, only one of the two is charged.
    const reusedKey = outcome === 'notReceived' ? idempotencyKey : undefined;
    navigation.replace('DebitCard', {
      amountMinor,
      currency,
      idempotencyKey: reusedKey,
    });
  }

  const footer =
    status === 'failure' || status === 'neutral' ? (
      <>
        <Button
          label={t(
            outcome === 'card_declined'
              ? 'topUp.result.tryAnotherCard'
              : 'topUp.result.tryAgain'
          )}
          onPress={retryTopUp}
        />
        <Button
          label={t('common.close')}
          variant="text"
          onPress={returnToTabs}
        />
      </>
    ) : (
      <>
        <Button label={t('common.done')} onPress={returnToTabs} />
        {transactionId ? (
          <Button
            label={t('topUp.result.viewDetails')}
            variant="text"
            onPress={() =>
              navigation.replace('TransactionDetail', { transactionId })
            }
          />
        ) : null}
      </>
    );

  return (
    <Screen leading="none" footer={footer}>
      {status === 'pending' && <OfflineBanner />}
      <ResultView
        status={status}
        amount={format.money(amountMinor, currency)}
        title={t(`topUp.result.${outcome}.title`)}
        description={t(`topUp.result.${outcome}.description`)}
        confetti={outcome === 'completed'}
      />
    </Screen>
  );
}
