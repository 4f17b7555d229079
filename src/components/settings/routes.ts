import type { ScreenMap, TabScreenMap } from '../../navigation/types';

export type SettingsRouteParams = {
  FeesAndLimits: undefined;
};

export const settingsScreens: ScreenMap = {};

export const settingsTabScreens: TabScreenMap = {};
