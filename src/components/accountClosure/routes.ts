import type { ScreenMap } from '../../navigation/types';

export type AccountClosureRouteParams = {
  ExportData: undefined;
  RequestDeletion: undefined;
  CloseAccount: undefined;
};

export const accountClosureScreens: ScreenMap = {};
