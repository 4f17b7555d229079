import type { ScreenMap } from '../../navigation/types';
import { TransactionDetailScreen } from './TransactionDetailScreen';

export type TransactionRouteParams = {
  TransactionDetail: { transactionId: string };
};

export const transactionScreens: ScreenMap = {
  TransactionDetail: TransactionDetailScreen,
};
