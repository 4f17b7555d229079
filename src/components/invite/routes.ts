import type { ScreenMap } from '../../navigation/types';

export type InviteRouteParams = {
  Invite: undefined;
  AddReferralCode: undefined;
};

export const inviteScreens: ScreenMap = {};
