import type { ScreenMap } from '../../navigation/types';
import { AddReferralCodeScreen } from './AddReferralCodeScreen';
import { InviteScreen } from './InviteScreen';

export type InviteRouteParams = {
  Invite: undefined;
  AddReferralCode: undefined;
};

export const inviteScreens: ScreenMap = {
  Invite: InviteScreen,
  AddReferralCode: AddReferralCodeScreen,
};
