import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Button, Hero, ListRow, Panel, Screen } from '../../common';
import { ProspectMenu } from './ProspectMenu';
import { ReferralCodeLink } from './ReferralCodeLink';

const CHECKLIST = [
  { name: 'details', icon: UserRound },
  { name: 'documentPhoto', icon: IdCard },
  { name: 'selfie', icon: ScanFace },
] as const;

export function IdentityIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      leading="none"
      headerRight={<ProspectMenu />}
      footer={
        <Button
          label={t('onboarding.identity.intro.start')}
          onPress={() => navigation.navigate('IdentityCheck')}
        />
      }
    >
      <Hero
        icon={ShieldCheck}
        title={t('onboarding.identity.intro.title')}
        description={t('onboarding.identity.intro.description')}
      />
      <Panel>
        {CHECKLIST.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`onboarding.identity.checklist.${name}`)}
            subtitle={t(`onboarding.identity.intro.hints.${name}`)}
          />
        ))}
      </Panel>
      <ReferralCodeLink />
    </Screen>
  );
}
