import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import {
  Hero,
  IconBadge,
  ListRow,
  OfflineBanner,
  Panel,
  Screen,
} from '../../common';
import { NotificationOffer } from './NotificationOffer';
import { ProspectMenu } from './ProspectMenu';
import { ReferralCodeLink } from './ReferralCodeLink';

const BADGE_SIZE = 32;
const COMPLETED_STEPS = ['details', 'documentPhoto', 'selfie'] as const;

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
            leading={
              <IconBadge icon={Check} color="positive" size={BADGE_SIZE} />
            }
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
