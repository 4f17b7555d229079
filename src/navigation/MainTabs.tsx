import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { activityTabScreens } from '../components/activity/routes';
import { cardsTabScreens } from '../components/cards/routes';
import { Icon } from '../components/common';
import { homeTabScreens } from '../components/home/routes';
import { settingsTabScreens } from '../components/settings/routes';
import { colors, spacing, typography } from '../theme';
import type { TabRouteParams, TabScreenMap } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRouteParams>();

const TAB_SCREENS: TabScreenMap = {
  ...homeTabScreens,
  ...activityTabScreens,
  ...cardsTabScreens,
  ...settingsTabScreens,
};

const TAB_ICONS = {
  Home: House,
  Activity: List,
  Cards: CreditCard,
  Settings,
};

function buildTabOptions(
  name: keyof TabRouteParams,
  title: string
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={TAB_ICONS[name]}
        size={22}
        color={focused ? 'accent' : 'textMuted'}
      />
    ),
  };
}

export function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const names = Object.keys(TAB_SCREENS) as (keyof TabRouteParams)[];

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.caption, fontFamily: 'System' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs / 2,
        },
      }}
    >
      {names.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name] as ComponentType}
          options={buildTabOptions(name, t(`navigation.tabs.${name}`))}
        />
      ))}
    </Tab.Navigator>
  );
}
