import type { ScreenMap } from '../../navigation/types';
import { ChangeAddressScreen } from './ChangeAddressScreen';
import { ChangeContactScreen } from './ChangeContactScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DevicesScreen } from './DevicesScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';

export type ProfileRouteParams = {
  PersonalDetails: undefined;
  ChangeContact: { contactType: 'email' | 'phone' };
  ChangeAddress: undefined;
  ChangePassword: undefined;
  Devices: undefined;
};

export const profileScreens: ScreenMap = {
  PersonalDetails: PersonalDetailsScreen,
  ChangeContact: ChangeContactScreen,
  ChangeAddress: ChangeAddressScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
};
