import type { ScreenMap, TabScreenMap } from '../../navigation/types';
import { AccountSettingsScreen } from './AccountSettingsScreen';
import { FeesAndLimitsScreen } from './FeesAndLimitsScreen';
import { HelpScreen } from './HelpScreen';
import { MoneyProtectionScreen } from './MoneyProtectionScreen';

export type SettingsRouteParams = {
  FeesAndLimits: undefined;
  MoneyProtection: undefined;
  /** `transactionId` goes into the subject of the e-mail to support. */
  Help: { transactionId: string } | undefined;
};

export const settingsScreens: ScreenMap = {
  FeesAndLimits: FeesAndLimitsScreen,
  MoneyProtection: MoneyProtectionScreen,
  Help: HelpScreen,
};

export const settingsTabScreens: TabScreenMap = {
  Settings: AccountSettingsScreen,
};
