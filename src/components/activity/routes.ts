import type { TabScreenMap } from '../../navigation/types';
import { ActivityScreen } from './ActivityScreen';

export const activityTabScreens: TabScreenMap = { Activity: ActivityScreen };
