import type { TabScreenMap } from '../../navigation/types';

export const homeTabScreens: TabScreenMap = {};
