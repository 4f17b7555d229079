import type { ScreenMap } from '../../navigation/types';

export type StatementsRouteParams = {
  Statements: undefined;
};

export const statementsScreens: ScreenMap = {};
