import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../common';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

interface PermissionBannerProps {
  /** What the member misses without notifications. */
  message: string;
}

/** Offers the way to turn notifications on. Renders nothing once they are. */
export function PermissionBanner({ message }: PermissionBannerProps) {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } =
    useNotificationPermission();

  if (status === 'undetermined') {
    return (
      <Banner
        icon={Bell}
        title={t('notifications.undeterminedTitle')}
        message={message}
        action={{ label: t('notifications.allow'), onPress: requestPermission }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('notifications.deniedTitle')}
        message={message}
        action={{ label: t('common.openSettings'), onPress: openSettings }}
      />
    );
  }
  return null;
}
