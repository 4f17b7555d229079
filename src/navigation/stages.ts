import { createSelector } from '@reduxjs/toolkit';

import { accountClosureScreens } from '../components/accountClosure/routes';
import { budgetScreens } from '../components/budget/routes';
import { cardsScreens } from '../components/cards/routes';
import { inviteScreens } from '../components/invite/routes';
import { lockScreens } from '../components/lock/routes';
import { notificationsScreens } from '../components/notifications/routes';
import {
  prospectScreens,
  signedOutScreens,
} from '../components/onboarding/routes';
import { planScreens } from '../components/plan/routes';
import { profileScreens } from '../components/profile/routes';
import { recoveryScreens } from '../components/recovery/routes';
import { settingsScreens } from '../components/settings/routes';
import { statementsScreens } from '../components/statements/routes';
import { topUpScreens } from '../components/topUp/routes';
import { transactionScreens } from '../components/transaction/routes';
import { transfersScreens } from '../components/transfers/routes';
import type { AppState } from '../store/createAppStore';
import { MainTabs } from './MainTabs';
import type { AppRouteParams, ScreenMap } from './types';

/** `onboarding` lasts from the start of a session until it has a security code. */
type Stage = 'signedOut' | 'onboarding' | 'member';

/** The only screens that exist in each stage. */
export const STAGE_SCREENS: Record<Stage, ScreenMap> = {
  signedOut: { ...signedOutScreens, ...recoveryScreens },
  onboarding: {
    ...prospectScreens,
    ...accountClosureScreens,
    ...inviteScreens,
  },
  member: {
    Tabs: MainTabs,
    ...accountClosureScreens,
    ...budgetScreens,
    ...cardsScreens,
    ...inviteScreens,
    ...lockScreens,
    ...notificationsScreens,
    ...planScreens,
    ...profileScreens,
    ...settingsScreens,
    ...statementsScreens,
    ...topUpScreens,
    ...transactionScreens,
    ...transfersScreens,
  },
};

export function selectStage({ session, lock }: AppState): Stage {
  if (!session.isSignedIn) {
    return 'signedOut';
  }
  return lock.status === 'noCode' ? 'onboarding' : 'member';
}

/** The stack that a stage starts with, from bottom to top. */
export const selectInitialRouteNames = createSelector(
  selectStage,
  (state: AppState) => state.session.signOutReason,
  (state: AppState) => state.offlineCache.user?.kycStatus,
  (stage, signOutReason, kycStatus): (keyof AppRouteParams)[] => {
    switch (stage) {
      case 'signedOut':
        return signOutReason === null || signOutReason === 'requested'
          ? ['Welcome']
          : ['Welcome', 'SignIn'];
      case 'onboarding':
        return kycStatus === 'approved' ? ['SetAppLock'] : ['IdentityStatus'];
      case 'member':
        return ['Tabs'];
    }
  }
);
