import type { ScreenMap } from '../../navigation/types';

export type OnboardingRouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  IdentityStatus: undefined;
  IdentityCheck: undefined;
  SetAppLock: undefined;
};

export const signedOutScreens: ScreenMap = {};

export const prospectScreens: ScreenMap = {};
