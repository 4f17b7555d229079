import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountClosureRouteParams } from '../components/accountClosure/routes';
import type { BudgetRouteParams } from '../components/budget/routes';
import type { CardsRouteParams } from '../components/cards/routes';
import type { InviteRouteParams } from '../components/invite/routes';
import type { LockRouteParams } from '../components/lock/routes';
import type { NotificationsRouteParams } from '../components/notifications/routes';
import type { OnboardingRouteParams } from '../components/onboarding/routes';
import type { PlanRouteParams } from '../components/plan/routes';
import type { ProfileRouteParams } from '../components/profile/routes';
import type { RecoveryRouteParams } from '../components/recovery/routes';
import type { SettingsRouteParams } from '../components/settings/routes';
import type { StatementsRouteParams } from '../components/statements/routes';
import type { TopUpRouteParams } from '../components/topUp/routes';
import type { TransactionRouteParams } from '../components/transaction/routes';
import type { TransfersRouteParams } from '../components/transfers/routes';

export type TabRouteParams = {
  Home: undefined;
  Activity: undefined;
  Cards: undefined;
  Settings: undefined;
};

export type AppRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
} & AccountClosureRouteParams &
  BudgetRouteParams &
  CardsRouteParams &
  InviteRouteParams &
  LockRouteParams &
  NotificationsRouteParams &
  OnboardingRouteParams &
  PlanRouteParams &
  ProfileRouteParams &
  RecoveryRouteParams &
  SettingsRouteParams &
  StatementsRouteParams &
  TopUpRouteParams &
  TransactionRouteParams &
  TransfersRouteParams;

export type ScreenProps<Name extends keyof AppRouteParams> =
  NativeStackScreenProps<AppRouteParams, Name>;

export type TabScreenProps<Name extends keyof TabRouteParams> =
  CompositeScreenProps<
    BottomTabScreenProps<TabRouteParams, Name>,
    ScreenProps<'Tabs'>
  >;

/** The stack screens of one feature, by route name. */
export type ScreenMap = {
  [Name in keyof AppRouteParams]?: ComponentType<ScreenProps<Name>>;
};

/** The tab screens of one feature, by route name. */
export type TabScreenMap = {
  [Name in keyof TabRouteParams]?: ComponentType<TabScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends AppRouteParams {}
  }
}
