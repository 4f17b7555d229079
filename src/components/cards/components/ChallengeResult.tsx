import { StackActions, useNavigation } from '@react-navigation/native';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { Button, ResultView, Screen } from '../../common';
import { useCardCommands } from '../hooks/useCardCommands';

interface ChallengeResultProps {
  challenge: Schema<'Challenge'>;
}

export function ChallengeResult({ challenge }: ChallengeResultProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { runningCommand, freezeCard } = useCardCommands(challenge.cardId);
  const { result, declineReason, merchant, transactionId, card } = challenge;
  const amount = format.money(challenge.amountMinor, challenge.currency);

  function renderResult() {
    if (result === 'expired') {
      return (
        <ResultView
          status="neutral"
          icon={TimerOff}
          amount={amount}
          title={t('cards.challenge.expiredTitle')}
          description={t('cards.challenge.expiredDescription', { merchant })}
        />
      );
    }
    // An approved challenge has a decline reason when its authorization failed.
    if (declineReason) {
      return (
        <ResultView
          status="failure"
          amount={amount}
          title={t('cards.challenge.declinedTitle')}
          description={
            result === 'declined'
              ? t('cards.challenge.declinedDescription', { merchant })
              : t(`cards.declineReasons.${declineReason}`)
          }
        />
      );
    }
    return (
      <ResultView
        status="success"
        amount={amount}
        title={t('cards.challenge.approvedTitle')}
        description={t('cards.challenge.approvedDescription', { merchant })}
      />
    );
  }

  function renderSecondaryAction() {
    if (result === 'declined' && card.status === 'active') {
      return (
        <Button
          variant="text"
          label={t('cards.remedies.freeze')}
          onPress={freezeCard}
          busy={runningCommand === 'freeze'}
        />
      );
    }
    return (
      transactionId && (
        <Button
          variant="text"
          label={t('cards.challenge.viewDetails')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('TransactionDetail', { transactionId })
            )
          }
        />
      )
    );
  }

  return (
    <Screen
      leading="none"
      footer={
        <>
          <Button label={t('common.done')} onPress={navigation.goBack} />
          {renderSecondaryAction()}
        </>
      }
    >
      {renderResult()}
    </Screen>
  );
}
