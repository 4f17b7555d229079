import type { ScreenMap } from '../../navigation/types';

export type LockRouteParams = {
  SecuritySettings: undefined;
};

export const lockScreens: ScreenMap = {};
