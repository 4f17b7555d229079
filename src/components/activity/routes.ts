import type { TabScreenMap } from '../../navigation/types';

export const activityTabScreens: TabScreenMap = {};
