import type { Schema } from '../../api/types';
import type { ScreenMap } from '../../navigation/types';
import { BudgetCategoryScreen } from './BudgetCategoryScreen';
import { BudgetLimitScreen } from './BudgetLimitScreen';
import { BudgetScreen } from './BudgetScreen';

export type BudgetRouteParams = {
  Budget: undefined;
  BudgetCategory: { category: Schema<'Category'>; month: string };
  BudgetLimit: {
    scope: Schema<'BudgetScope'>;
    currency: Schema<'Currency'>;
    spentMinor: number;
    limitMinor?: number;
  };
};

export const budgetScreens: ScreenMap = {
  Budget: BudgetScreen,
  BudgetCategory: BudgetCategoryScreen,
  BudgetLimit: BudgetLimitScreen,
};
