import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../api/endpoints/notifications';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  Banner,
  ErrorState,
  ListRow,
  OfflineBanner,
  Panel,
  Screen,
  SectionHeader,
  SkeletonRows,
  SwitchRow,
} from '../common';
import { PermissionBanner } from './components/PermissionBanner';

const PREFERENCE_ROWS = [
  { name: 'cardPayments', icon: CreditCard, color: 'accent' },
  { name: 'moneyReceived', icon: ArrowDownLeft, color: 'positive' },
  { name: 'budgetAlerts', icon: ChartPie, color: 'outgoing' },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const describeError = useErrorMessage();
  const {
    data: preferences,
    error,
    refetch,
  } = useGetNotificationPreferencesQuery();
  const [updatePreferences, update] =
    useUpdateNotificationPreferencesMutation();

  if (!preferences) {
    return (
      <Screen title={t('notifications.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows count={PREFERENCE_ROWS.length} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('notifications.title')}>
      <OfflineBanner />
      <PermissionBanner message={t('notifications.permissionMessage')} />
      {update.error && (
        <Banner
          tone="danger"
          title={t('notifications.saveFailed')}
          message={describeError(update.error)}
        />
      )}
      <Panel>
        {PREFERENCE_ROWS.map(({ name, icon, color }) => (
          <SwitchRow
            key={name}
            icon={icon}
            color={color}
            title={t(`notifications.${name}.title`)}
            subtitle={t(`notifications.${name}.description`)}
            value={preferences[name]}
            disabled={isOffline}
            onValueChange={(isOn) => updatePreferences({ [name]: isOn })}
          />
        ))}
      </Panel>
      <SectionHeader title={t('notifications.alwaysOn')} />
      <Panel>
        <ListRow
          icon={ShieldCheck}
          color="teal"
          title={t('notifications.security.title')}
          subtitle={t('notifications.security.description')}
        />
      </Panel>
    </Screen>
  );
}
