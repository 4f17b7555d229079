import type { ScreenMap } from '../../navigation/types';

export type PlanRouteParams = {
  Plan: undefined;
};

export const planScreens: ScreenMap = {};
