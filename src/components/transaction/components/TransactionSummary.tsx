import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { radii, spacing } from '../../../theme';
import {
  AmountText,
  AppText,
  getAmountDisplay,
  Skeleton,
  SkeletonRows,
  TransactionIcon,
  translateTitle,
} from '../../common';

const ICON_SIZE = 72;

export function TransactionSummary({
  transaction,
}: {
  transaction: Schema<'Transaction'>;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.summary}>
      <TransactionIcon transaction={transaction} size={ICON_SIZE} />
      <AppText role="heading" variant="section" align="center">
        {translateTitle(t, transaction)}
      </AppText>
      <AmountText
        {...getAmountDisplay(transaction)}
        currency={transaction.currency}
      />
      <AppText variant="secondary" color="textMuted" align="center">
        {format.dateTime(transaction.createdAt)}
      </AppText>
    </View>
  );
}

export function TransactionSkeleton() {
  return (
    <>
      <View style={styles.summary}>
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={radii.round} />
        <Skeleton width={140} height={24} />
        <Skeleton width={180} height={52} />
        <Skeleton width={160} height={20} />
      </View>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
});
