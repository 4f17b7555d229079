import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBudgetQuery } from '../../api/endpoints/budget';
import type { Schema } from '../../api/types';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { radii, sizes } from '../../theme';
import { ErrorState, OfflineBanner, Screen, Skeleton } from '../common';
import { PermissionBanner } from '../notifications';
import { BudgetSkeleton } from './components/BudgetSkeleton';
import { CategorySection } from './components/CategorySection';
import { LimitPanel } from './components/LimitPanel';
import { MonthSwitcher } from './components/MonthSwitcher';
import { SpendingPanel } from './components/SpendingPanel';
import { isCurrentMonth } from './scopes';

type Budget = Schema<'Budget'>;

/** While `month` loads or fails, the only known neighbour is the month shown before it. */
function getNeighbourMonths(month: string, lastBudget: Budget) {
  if (month === lastBudget.month) {
    const { previousMonth, nextMonth } = lastBudget;
    return { previousMonth, nextMonth };
  }
  return month < lastBudget.month
    ? { nextMonth: lastBudget.month }
    : { previousMonth: lastBudget.month };
}

function BudgetContent({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const hasLimit = [budget, ...budget.categories].some(
    ({ progress }) => progress
  );
  return (
    <>
      <SpendingPanel budget={budget} />
      <LimitPanel budget={budget} scope="overall" />
      <CategorySection budget={budget} />
      {hasLimit && isCurrentMonth(budget) && (
        <PermissionBanner message={t('budget.alertsOff')} />
      )}
    </>
  );
}

export function BudgetScreen({ navigation }: ScreenProps<'Budget'>) {
  const { t } = useTranslation();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const {
    data: lastBudget,
    currentData: budget,
    error,
    isFetching,
    refetch,
  } = useGetBudgetQuery({ month: selectedMonth });
  const refreshProps = usePullToRefresh(refetch);
  const month = selectedMonth ?? lastBudget?.month;
  const hasFailed = error !== undefined && !isFetching;

  // From iOS 26, a swipe anywhere goes back, which would take the chart's drag.
  useLayoutEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  return (
    <Screen title={t('budget.title')} {...refreshProps}>
      {budget && <OfflineBanner />}
      {month && lastBudget ? (
        <MonthSwitcher
          month={month}
          {...getNeighbourMonths(month, lastBudget)}
          onSelect={setSelectedMonth}
        />
      ) : (
        !hasFailed && (
          <Skeleton height={sizes.touchTarget} radius={radii.control} />
        )
      )}
      {budget && <BudgetContent key={budget.month} budget={budget} />}
      {!budget &&
        (hasFailed ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <BudgetSkeleton />
        ))}
    </Screen>
  );
}
