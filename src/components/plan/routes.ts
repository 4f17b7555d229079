import type { ScreenMap } from '../../navigation/types';
import { PlanScreen } from './PlanScreen';

export type PlanRouteParams = {
  Plan: undefined;
};

export const planScreens: ScreenMap = { Plan: PlanScreen };
