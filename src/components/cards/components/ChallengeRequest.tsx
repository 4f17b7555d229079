import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  refreshChallenge,
  useDeclineChallengeMutation,
} from '../../../api/endpoints/cards';
import type { Schema } from '../../../api/types';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import {
  AmountText,
  AppText,
  Banner,
  Button,
  DetailRow,
  OfflineBanner,
  Panel,
  Screen,
} from '../../common';
import { formatCardName } from '../formatCard';
import { ChallengeCountdown } from './ChallengeCountdown';

type Decision = Schema<'ChallengeDecision'>['decision'];

interface ChallengeRequestProps {
  challenge: Schema<'Challenge'>;
  onElapsed: () => void;
}

export function ChallengeRequest({
  challenge,
  onElapsed,
}: ChallengeRequestProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const dispatch = useAppDispatch();
  const { sendConfirmed, biometricIcon } = useConfirmation();
  const [declineChallenge] = useDeclineChallengeMutation();
  const [runningDecision, setRunningDecision] = useState<Decision>();
  const [errorText, setErrorText] = useState<string>();
  const { id, merchant, amountMinor, currency } = challenge;
  const { originalAmountMinor, originalCurrency, originalExponent } = challenge;

  function approveChallenge() {
    return sendConfirmed({
      request: {
        method: 'POST',
        path: `/3ds/${id}/decision`,
        body: { decision: 'approve' },
      },
      reason: t('cards.prompts.approve', {
        amount: format.money(amountMinor, currency),
        merchant,
      }),
      invalidates: ['Challenge', 'Account', 'Transaction'],
    });
  }

  async function sendDecision(decision: Decision) {
    setErrorText(undefined);
    setRunningDecision(decision);
    try {
      await (decision === 'approve'
        ? approveChallenge()
        : declineChallenge(id).unwrap());
    } catch (error) {
      setErrorText(describeError(error));
    }
    // After a lost reply too, the stored result is the one to show.
    await dispatch(refreshChallenge(id));
    setRunningDecision(undefined);
  }

  return (
    <Screen
      title={t('cards.challenge.title')}
      leading="close"
      footer={
        <>
          {errorText && <Banner tone="danger" message={errorText} />}
          <Button
            variant="positive"
            icon={biometricIcon}
            label={t('cards.challenge.approve')}
            onPress={() => sendDecision('approve')}
            busy={runningDecision === 'approve'}
            disabled={isOffline || runningDecision === 'decline'}
          />
          <Button
            variant="danger"
            label={t('cards.challenge.decline')}
            onPress={() => sendDecision('decline')}
            busy={runningDecision === 'decline'}
            disabled={isOffline || runningDecision === 'approve'}
          />
        </>
      }
    >
      <OfflineBanner />
      <ChallengeCountdown challenge={challenge} onElapsed={onElapsed} />
      <View style={styles.payment}>
        <AmountText amountMinor={amountMinor} currency={currency} />
        <AppText variant="section" align="center">
          {merchant}
        </AppText>
      </View>
      <Panel>
        {originalAmountMinor !== undefined && originalCurrency && (
          <DetailRow
            label={t('cards.challenge.originalAmount')}
            value={format.money(originalAmountMinor, originalCurrency, {
              exponent: originalExponent,
            })}
          />
        )}
        <DetailRow
          label={t('cards.challenge.card')}
          value={formatCardName(t, challenge.card)}
        />
        <DetailRow
          label={t('cards.challenge.time')}
          value={format.dayTime(challenge.createdAt)}
        />
      </Panel>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('cards.challenge.warning')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  payment: { gap: spacing.xs, paddingBottom: spacing.sm },
});
