import type { Schema } from '../../api/types';
import type { ColorName } from '../../theme';

type Budget = Schema<'Budget'>;
type Scope = Schema<'BudgetScope'>;

export const STATUS_COLORS: Record<
  Schema<'BudgetProgress'>['status'],
  ColorName
> = {
  within_limit: 'positive',
  near_limit: 'warning',
  limit_reached: 'danger',
};

/** Only the current month's budgets can be changed. */
export function isCurrentMonth(budget: Budget): boolean {
  return budget.nextMonth === undefined;
}

/** Returns the spending of `scope`, and its progress if it has a budget. */
export function getScopeTotals(
  budget: Budget,
  scope: Scope | Schema<'Category'>
): Pick<Budget, 'spentMinor' | 'progress'> {
  if (scope === 'overall') {
    return budget;
  }
  return (
    budget.categories.find(({ category }) => category === scope) ?? {
      spentMinor: 0,
    }
  );
}

/** Returns the params of the BudgetLimit route. */
export function buildLimitParams(budget: Budget, scope: Scope) {
  const { spentMinor, progress } = getScopeTotals(budget, scope);
  return {
    scope,
    currency: budget.currency,
    spentMinor,
    limitMinor: progress?.limitMinor,
  };
}
