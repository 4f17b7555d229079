import type { ScreenMap } from '../../navigation/types';
import { SetAppLockScreen } from '../lock/SetAppLockScreen';
import { IdentityCheckScreen } from './IdentityCheckScreen';
import { IdentityStatusScreen } from './IdentityStatusScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type OnboardingRouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  IdentityStatus: undefined;
  IdentityCheck: undefined;
  SetAppLock: undefined;
};

export const signedOutScreens: ScreenMap = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
};

export const prospectScreens: ScreenMap = {
  IdentityStatus: IdentityStatusScreen,
  IdentityCheck: IdentityCheckScreen,
  SetAppLock: SetAppLockScreen,
};
