import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import {
  buildCategoryOptions,
  EmptyState,
  OptionSheet,
  Panel,
  SectionHeader,
  SPENDING_CATEGORIES,
} from '../../common';
import { buildLimitParams, isCurrentMonth } from '../scopes';
import { CategoryRow } from './CategoryRow';

export function CategorySection({ budget }: { budget: Schema<'Budget'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { month, currency, categories } = budget;
  const grossSpentMinor = categories.reduce(
    (sumMinor, { spentMinor }) => sumMinor + Math.max(0, spentMinor),
    0
  );

  return (
    <>
      <SectionHeader
        title={t('budget.categories')}
        action={
          isCurrentMonth(budget)
            ? {
                label: t('budget.addBudget'),
                onPress: () => setIsSheetOpen(true),
              }
            : undefined
        }
      />
      <Panel>
        {categories.map((totals) => (
          <CategoryRow
            key={totals.category}
            totals={totals}
            currency={currency}
            grossSpentMinor={grossSpentMinor}
            onPress={() =>
              navigation.navigate('BudgetCategory', {
                category: totals.category,
                month,
              })
            }
          />
        ))}
        {categories.length === 0 && (
          <EmptyState
            icon={ChartPie}
            message={t('budget.noSpending', { month: format.month(month) })}
          />
        )}
      </Panel>
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('budget.chooseCategory')}
        options={buildCategoryOptions(t, SPENDING_CATEGORIES)}
        onSelect={(scope) =>
          navigation.navigate('BudgetLimit', buildLimitParams(budget, scope))
        }
      />
    </>
  );
}
