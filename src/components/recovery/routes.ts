import type { ScreenMap } from '../../navigation/types';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { LostPhoneScreen } from './LostPhoneScreen';

export type RecoveryRouteParams = {
  ForgotPassword: undefined;
  LostPhone: undefined;
};

export const recoveryScreens: ScreenMap = {
  ForgotPassword: ForgotPasswordScreen,
  LostPhone: LostPhoneScreen,
};
