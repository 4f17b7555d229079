import type { TabScreenMap } from '../../navigation/types';
import { HomeScreen } from './HomeScreen';

export const homeTabScreens: TabScreenMap = { Home: HomeScreen };
