import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, spacing } from '../../../theme';
import { AppText, TransactionRow } from '../../common';
import type { TransactionListItem } from '../listItems';

interface DayGroupRowProps extends TransactionListItem {
  onPress: (transactionId: string) => void;
}

/** One row of a day's panel. Each row draws its part, so that a long day is virtualized too. */
export const DayGroupRow = memo(function DayGroupRowView({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  onPress,
}: DayGroupRowProps) {
  const format = useFormat();
  return (
    <View>
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="secondary"
          color="textMuted"
          style={styles.heading}
        >
          {format.day(transaction.createdAt)}
        </AppText>
      )}
      <View
        style={[
          styles.row,
          isFirstOfDay && styles.firstRow,
          isLastOfDay && styles.lastRow,
        ]}
      >
        <TransactionRow transaction={transaction} onPress={onPress} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastRow: {
    marginBottom: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
