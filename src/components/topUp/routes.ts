import type { ScreenMap } from '../../navigation/types';

export type TopUpRouteParams = {
  TopUp: undefined;
};

export const topUpScreens: ScreenMap = {};
