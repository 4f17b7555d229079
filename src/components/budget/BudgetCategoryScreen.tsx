import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetBudgetQuery } from '../../api/endpoints/budget';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { TransactionList } from '../activity';
import {
  AmountText,
  AppText,
  CATEGORY_STYLES,
  EmptyState,
  IconBadge,
  OfflineBanner,
  Screen,
  Skeleton,
} from '../common';
import { LimitPanel } from './components/LimitPanel';
import { getScopeTotals } from './scopes';

export function BudgetCategoryScreen({ route }: ScreenProps<'BudgetCategory'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, month } = route.params;
  const { currentData: budget, isError } = useGetBudgetQuery({ month });
  const monthName = format.month(month);

  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <View style={styles.total}>
        <IconBadge {...CATEGORY_STYLES[category]} size={64} />
        {budget ? (
          <AmountText
            amountMinor={getScopeTotals(budget, category).spentMinor}
            currency={budget.currency}
          />
        ) : (
          !isError && <Skeleton width={160} height={52} />
        )}
        <AppText variant="secondary" color="textMuted">
          {t('budget.spentIn', { month: monthName })}
        </AppText>
      </View>
      {budget && category !== 'income' && (
        <LimitPanel budget={budget} scope={category} />
      )}
    </View>
  );

  return (
    <Screen
      title={t(`common.categories.${category}`)}
      scroll={false}
      padded={false}
    >
      <TransactionList
        filter={{ category, month }}
        header={header}
        emptyState={
          <EmptyState
            {...CATEGORY_STYLES[category]}
            message={t('budget.noSpending', { month: monthName })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.lg },
  total: { alignItems: 'center', gap: spacing.xs },
});
