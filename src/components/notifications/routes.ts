import type { ScreenMap } from '../../navigation/types';

export type NotificationsRouteParams = {
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenMap = {};
