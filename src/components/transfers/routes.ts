import type { ScreenMap } from '../../navigation/types';

export type TransfersRouteParams = {
  SendHub: undefined;
};

export const transfersScreens: ScreenMap = {};
