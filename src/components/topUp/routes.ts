import type { Schema } from '../../api/types';
import type { ScreenMap } from '../../navigation/types';
import { DebitCardScreen } from './DebitCardScreen';
import type { TopUpAttempt } from './hooks/useSavedAttempt';
import { TopUpResultScreen } from './TopUpResultScreen';
import { type TopUpMethod, TopUpScreen } from './TopUpScreen';

export type TopUpRouteParams = {
  TopUp: { method: TopUpMethod } | undefined;
  /** `idempotencyKey` repeats an attempt that has not reached the server. */
  DebitCard: {
    amountMinor: number;
    currency: Schema<'Currency'>;
    idempotencyKey?: string;
  };
  TopUpResult: TopUpAttempt;
};

export const topUpScreens: ScreenMap = {
  TopUp: TopUpScreen,
  DebitCard: DebitCardScreen,
  TopUpResult: TopUpResultScreen,
};
