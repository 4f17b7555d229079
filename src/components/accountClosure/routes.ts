import type { ScreenMap } from '../../navigation/types';
import { CloseAccountScreen } from './CloseAccountScreen';
import { ClosingPayoutScreen } from './ClosingPayoutScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { RequestDeletionScreen } from './RequestDeletionScreen';

export type AccountClosureRouteParams = {
  ExportData: undefined;
  RequestDeletion: undefined;
  CloseAccount: undefined;
  ClosingPayout: undefined;
};

export const accountClosureScreens: ScreenMap = {
  ExportData: ExportDataScreen,
  RequestDeletion: RequestDeletionScreen,
  CloseAccount: CloseAccountScreen,
  ClosingPayout: ClosingPayoutScreen,
};
