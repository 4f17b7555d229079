import type { ScreenMap } from '../../navigation/types';
import { StatementsScreen } from './StatementsScreen';

export type StatementsRouteParams = {
  Statements: undefined;
};

export const statementsScreens: ScreenMap = { Statements: StatementsScreen };
