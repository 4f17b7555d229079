import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import type { ColorName } from '../../../theme';
import {
  DetailRow,
  Divider,
  type IconComponent,
  Panel,
  translateStatus,
} from '../../common';

type Transaction = Schema<'Transaction'>;

const STATUS_STYLES: Record<
  Transaction['status'],
  { icon: IconComponent; valueColor: ColorName }
> = {
  completed: { icon: CircleCheck, valueColor: 'positive' },
  pending: { icon: Clock, valueColor: 'warning' },
  failed: { icon: CircleX, valueColor: 'danger' },
  reversed: { icon: Undo2, valueColor: 'textMuted' },
};

export function TransactionFacts({
  transaction,
}: {
  transaction: Transaction;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    kind,
    status,
    note,
    amountMinor,
    feeMinor,
    currency,
    originalAmountMinor,
    originalCurrency,
    originalExponent,
  } = transaction;
  const isBankTransfer = kind === 'bank_in' || kind === 'bank_out';
  const isFeeCharged =
    feeMinor > 0 && (status === 'completed' || status === 'pending');

  return (
    <Panel>
      <DetailRow
        label={t('transaction.status')}
        value={translateStatus(t, transaction)}
        {...STATUS_STYLES[status]}
      />
      <DetailRow
        label={t('transaction.type')}
        value={
          transaction.refundedTransactionId
            ? t('transaction.refund')
            : t(`transaction.kinds.${kind}`)
        }
      />
      {kind === 'topup' && (
        <DetailRow
          label={t('transaction.debitCard')}
          value={transaction.counterparty}
        />
      )}
      {note ? (
        <DetailRow
          label={t(
            isBankTransfer ? 'transaction.reference' : 'transaction.note'
          )}
          value={note}
        />
      ) : null}
      {originalCurrency && originalAmountMinor !== undefined ? (
        <DetailRow
          label={t('transaction.originalAmount', {
            currency: originalCurrency,
          })}
          value={format.money(originalAmountMinor, originalCurrency, {
            exponent: originalExponent,
          })}
        />
      ) : null}
      {kind !== 'fee' && (
        <DetailRow
          label={t('transaction.fee')}
          value={
            isFeeCharged ? format.money(feeMinor, currency) : t('common.noFee')
          }
        />
      )}
      {isFeeCharged && (
        <>
          <Divider />
          <DetailRow
            label={t('transaction.total')}
            value={format.money(amountMinor - feeMinor, currency)}
          />
        </>
      )}
    </Panel>
  );
}
