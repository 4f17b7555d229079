import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { DateInput } from '../../utils/dates';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the displayed data was fetched. */
  updatedAt?: DateInput;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!useIsOffline()) {
    return null;
  }
  const message = updatedAt
    ? t('common.offlineSince', { time: format.timeOrDayTime(updatedAt) })
    : t('common.offline');
  return <Banner tone="warning" icon={WifiOff} message={message} />;
}
