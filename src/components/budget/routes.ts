import type { ScreenMap } from '../../navigation/types';

export type BudgetRouteParams = {
  Budget: undefined;
};

export const budgetScreens: ScreenMap = {};
