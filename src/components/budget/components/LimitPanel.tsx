import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { AppText, IconButton, ListRow, Panel, ProgressBar } from '../../common';
import { useProgressText } from '../hooks/useProgressText';
import {
  buildLimitParams,
  getScopeTotals,
  isCurrentMonth,
  STATUS_COLORS,
} from '../scopes';

interface LimitPanelProps {
  budget: Schema<'Budget'>;
  scope: Schema<'BudgetScope'>;
}

/** What is left of a budget and what that allows per day, or the way to set one. */
export function LimitPanel({ budget, scope }: LimitPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { describeRemaining } = useProgressText(budget.currency);
  const { spentMinor, progress } = getScopeTotals(budget, scope);
  const isEditable = isCurrentMonth(budget);
  const editLimit = () =>
    navigation.navigate('BudgetLimit', buildLimitParams(budget, scope));

  if (!progress) {
    return isEditable ? (
      <Panel>
        <ListRow
          icon={Target}
          title={t('budget.setBudget')}
          subtitle={t('budget.setBudgetHint')}
          onPress={editLimit}
        />
      </Panel>
    ) : null;
  }

  const { limitMinor, remainingMinor, dailyAllowanceMinor, status } = progress;
  return (
    <Panel padded style={styles.panel}>
      <View style={styles.header}>
        <View accessible style={styles.text}>
          <AppText variant="secondary" color="textMuted">
            {t('budget.monthlyBudget', {
              amount: format.money(limitMinor, budget.currency, {
                trimZeroFraction: true,
              }),
            })}
          </AppText>
          <AppText
            variant="subtitle"
            color={remainingMinor < 0 ? 'danger' : 'textPrimary'}
            tabular
          >
            {describeRemaining(progress)}
          </AppText>
        </View>
        {isEditable && (
          <IconButton
            icon={Pencil}
            size={20}
            color="accent"
            label={t('budget.editBudget')}
            onPress={editLimit}
          />
        )}
      </View>
      <ProgressBar
        progress={spentMinor / limitMinor}
        color={STATUS_COLORS[status]}
        label={t('budget.progressLabel')}
      />
      {dailyAllowanceMinor !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {status === 'limit_reached'
            ? t('budget.nothingLeft', { count: budget.remainingDayCount })
            : t('budget.dailyAllowance', {
                amount: format.money(dailyAllowanceMinor, budget.currency),
                count: budget.remainingDayCount,
              })}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  text: { flex: 1 },
});
