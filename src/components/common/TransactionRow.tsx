import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';
import { Row } from './Row';
import {
  getAmountDisplay,
  translateFailureReason,
  translateStatus,
  translateTitle,
} from './transactionDisplay';
import { TransactionIcon } from './TransactionIcon';

type Transaction = Schema<'Transaction'>;

interface TransactionRowProps {
  transaction: Transaction;
  onPress: (transactionId: string) => void;
  /** Shows the day instead of the time for earlier days, in a list without day headings. */
  showDay?: boolean;
}

function describeTransaction(
  t: TFunction,
  transaction: Transaction,
  timeText: string
): string {
  const { status, kind, counterparty, note, category } = transaction;
  if (transaction.refundedTransactionId) {
    return `${t('transaction.refund')} · ${timeText}`;
  }
  if (status === 'completed') {
    const detail = kind === 'topup' ? counterparty : note;
    return `${detail || t(`common.categories.${category}`)} · ${timeText}`;
  }
  return `${translateStatus(t, transaction)} · ${translateFailureReason(t, transaction) ?? timeText}`;
}

export const TransactionRow = memo(function TransactionRowView({
  transaction,
  onPress,
  showDay,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, currency, feeMinor, status, createdAt } = transaction;
  const { amountMinor, showPlus, color, struckThrough } =
    getAmountDisplay(transaction);
  const title = translateTitle(t, transaction);
  const amount = format.money(amountMinor, currency, { showPlus });
  const fee =
    feeMinor > 0 &&
    !struckThrough &&
    t('common.feeAmount', { amount: format.money(feeMinor, currency) });
  const description = describeTransaction(
    t,
    transaction,
    showDay ? format.timeOrDay(createdAt) : format.time(createdAt)
  );

  return (
    <Row
      aria-label={[title, amount, fee, description].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
    >
      <TransactionIcon transaction={transaction} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {title}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={color}
            tabular
            style={struckThrough && styles.struckThrough}
          >
            {amount}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={status === 'failed' ? 'danger' : 'textMuted'}
            numberOfLines={1}
            style={styles.text}
          >
            {description}
          </AppText>
          {fee ? (
            <AppText variant="caption" color="textMuted" tabular>
              {fee}
            </AppText>
          ) : null}
        </View>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  struckThrough: { textDecorationLine: 'line-through' },
});
