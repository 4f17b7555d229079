import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { useRegisterPushTokenQuery } from '../../../api/endpoints/notifications';
import type { Schema } from '../../../api/types';
import { useAppStatus } from '../../../hooks/useAppStatus';
import { type PermissionStatus, useServices } from '../../../services';

const PLATFORMS = { apns: 'ios', fcm: 'android' } as const;

function usePushRegistration(isGranted: boolean) {
  const { notifications } = useServices();
  const [request, setRequest] = useState<Schema<'PushTokenRequest'>>();
  useEffect(() => {
    if (!isGranted) {
      return undefined;
    }
    return notifications.subscribeToPushToken(({ provider, token }) =>
      setRequest({ platform: PLATFORMS[provider], token })
    );
  }, [isGranted, notifications]);
  useRegisterPushTokenQuery(request ?? skipToken);
}

/**
 * The system's notification permission, undefined until it has been read.
 * While it is granted, the server has this device's push token.
 */
export function useNotificationPermission() {
  const { notifications, links } = useServices();
  const appStatus = useAppStatus();
  const [status, setStatus] = useState<PermissionStatus>();
  usePushRegistration(status === 'granted');

  // The member can change the permission in the system settings at any time.
  useEffect(() => {
    if (appStatus === 'active') {
      notifications.getPermission().then(setStatus);
    }
  }, [appStatus, notifications]);

  return {
    status,
    async requestPermission() {
      setStatus(await notifications.requestPermission());
    },
    openSettings: () => links.openSettings(),
  };
}
