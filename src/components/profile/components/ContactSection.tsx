import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatAddress } from '../../../utils/address';
import { formatPhone } from '../../../utils/phone';
import { Banner, ListRow, Panel, SectionHeader } from '../../common';

export function ContactSection({ user }: { user: Schema<'Me'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  // A read-only row stays legible, which a disabled one would not.
  const isEditable = !useIsOffline() && !user.restrictedUntil;

  const editContact = (contactType: 'email' | 'phone') =>
    isEditable ? () => navigate('ChangeContact', { contactType }) : undefined;

  return (
    <>
      <SectionHeader title={t('profile.details.contact')} />
      {user.restrictedUntil && (
        <Banner
          icon={ShieldCheck}
          message={t('profile.details.restricted', {
            time: format.dateTime(user.restrictedUntil),
          })}
        />
      )}
      <Panel>
        <ListRow
          icon={Mail}
          title={t('onboarding.fields.email')}
          subtitle={user.email}
          onPress={editContact('email')}
        />
        <ListRow
          icon={Smartphone}
          color="teal"
          title={t('onboarding.fields.phone')}
          subtitle={formatPhone(user.phone)}
          onPress={editContact('phone')}
        />
        <ListRow
          icon={House}
          color="violet"
          title={t('profile.details.address')}
          subtitle={
            user.address && formatAddress(user.address, user.residenceCountry)
          }
          onPress={isEditable ? () => navigate('ChangeAddress') : undefined}
        />
      </Panel>
    </>
  );
}
