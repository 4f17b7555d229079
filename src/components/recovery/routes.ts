import type { ScreenMap } from '../../navigation/types';

export type RecoveryRouteParams = {
  ForgotPassword: undefined;
  LostPhone: undefined;
};

export const recoveryScreens: ScreenMap = {};
