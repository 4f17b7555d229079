import type { ScreenMap } from '../../navigation/types';
import { ChangeCodeScreen } from './ChangeCodeScreen';
import { SecuritySettingsScreen } from './SecuritySettingsScreen';

export type LockRouteParams = {
  SecuritySettings: undefined;
  ChangeCode: undefined;
};

export const lockScreens: ScreenMap = {
  SecuritySettings: SecuritySettingsScreen,
  ChangeCode: ChangeCodeScreen,
};
