import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { Button, OfflineBanner, ResultView, Screen } from '../common';
import { usePayeeNavigation } from './hooks/usePayeeNavigation';
import { useTransferOutcome } from './hooks/useTransferOutcome';
import { getOutcome } from './outcomes';
import { getPayeeKey, getPayeeLabel } from './payees';

const RESULT_STATUSES = {
  unknown: 'pending',
  pending: 'pending',
  completed: 'success',
  not_sent: 'neutral',
  rejected: 'failure',
  returned: 'failure',
} as const;

/** Returns the key of the outcome's texts, which differ by what the payee got and who refused. */
function getTextKey(transfer: Schema<'Transfer'>) {
  const outcome = getOutcome(transfer);
  const isPhone = transfer.type === 'phone';
  if (outcome === 'rejected' && isPhone) {
    return 'rejectedPhone';
  }
  if (outcome !== 'completed') {
    return outcome;
  }
  if (isPhone) {
    return 'completedPhone';
  }
  if (transfer.rate) {
    return 'completedConverted';
  }
  return transfer.isInstant ? 'completed' : 'completedBank';
}

export function TransferResultScreen({
  navigation,
  route,
}: ScreenProps<'TransferResult'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const openPayee = usePayeeNavigation();
  const transfer = useTransferOutcome(route.params.transfer);
  const { payee, amountMinor, note, transactionId } = transfer;
  const outcome = getOutcome(transfer);
  const canRetry = outcome === 'not_sent' && getPayeeKey(payee) !== undefined;

  const textKey = getTextKey(transfer);
  const textOptions = {
    name: getPayeeLabel(payee),
    total: format.money(transfer.totalMinor, transfer.sendCurrency),
    received: format.money(
      transfer.receiveAmountMinor,
      transfer.receiveCurrency,
      { exponent: transfer.receiveExponent }
    ),
  };

  return (
    <Screen
      leading="none"
      footer={
        <>
          {canRetry && (
            <Button
              label={t('transfers.result.tryAgain')}
              onPress={() => openPayee(payee, { amountMinor, note })}
            />
          )}
          <Button
            variant={canRetry ? 'text' : 'primary'}
            label={t(outcome === 'unknown' ? 'common.close' : 'common.done')}
            onPress={() => navigation.popToTop()}
          />
          {transactionId && (
            <Button
              variant="text"
              label={t('transfers.result.viewDetails')}
              onPress={() =>
                navigation.replace('TransactionDetail', { transactionId })
              }
            />
          )}
        </>
      }
    >
      <OfflineBanner />
      <ResultView
        status={RESULT_STATUSES[outcome]}
        icon={outcome === 'returned' ? Undo2 : undefined}
        confetti={outcome === 'completed'}
        amount={format.money(amountMinor, transfer.sendCurrency)}
        title={t(`transfers.result.${textKey}.title`, textOptions)}
        description={t(`transfers.result.${textKey}.message`, textOptions)}
      />
    </Screen>
  );
}
