import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../common';
import { useNotificationPermission } from '../../notifications';

export function NotificationOffer() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } =
    useNotificationPermission();

  switch (status) {
    case 'undetermined':
      return (
        <Button
          variant="secondary"
          icon={Bell}
          label={t('onboarding.identity.pending.notifyMe')}
          onPress={requestPermission}
        />
      );
    case 'granted':
      return (
        <Banner
          tone="success"
          icon={Bell}
          message={t('onboarding.identity.pending.notificationsOn')}
        />
      );
    case 'denied':
      return (
        <Banner
          message={t('onboarding.identity.pending.notificationsOff')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      );
    default:
      return null;
  }
}
