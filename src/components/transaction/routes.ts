import type { ScreenMap } from '../../navigation/types';

export type TransactionRouteParams = {
  TransactionDetail: { transactionId: string };
};

export const transactionScreens: ScreenMap = {};
