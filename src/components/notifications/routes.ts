import type { ScreenMap } from '../../navigation/types';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationsRouteParams = {
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenMap = {
  NotificationSettings: NotificationSettingsScreen,
};
