import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Hero,
  IconBadge,
  ListRow,
  OfflineBanner,
  Panel,
  Screen,
} from '../../common';
import { useNotificationPermission } from '../../notifications';
import { ProspectMenu } from './ProspectMenu';
import { ReferralCodeLink } from './ReferralCodeLink';

const BADGE_SIZE = 32;
const COMPLETED_STEPS = ['details', 'documentPhoto', 'selfie'] as const;

function NotificationOffer() {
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

export function IdentityPending() {
  const { t } = useTranslation();

  return (
    <Screen
      leading="none"
      headerRight={<ProspectMenu />}
      footer={<NotificationOffer />}
    >
      <OfflineBanner />
      <Hero
        icon={ScanFace}
        title={t('onboarding.identity.pending.title')}
        description={t('onboarding.identity.pending.description')}
      />
      <Panel>
        {COMPLETED_STEPS.map((name) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={Check} color="positive" size={BADGE_SIZE} />}
            title={t(`onboarding.identity.checklist.${name}`)}
          />
        ))}
        <ListRow
          leading={<IconBadge icon={Clock} color="warning" size={BADGE_SIZE} />}
          title={t('onboarding.identity.checklist.review')}
          subtitle={t('onboarding.identity.pending.inProgress')}
        />
      </Panel>
      <ReferralCodeLink />
    </Screen>
  );
}
