import type { ScreenMap } from '../../navigation/types';

export type ProfileRouteParams = {
  PersonalDetails: undefined;
  ChangePassword: undefined;
  Devices: undefined;
};

export const profileScreens: ScreenMap = {};
