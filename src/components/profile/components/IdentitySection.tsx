import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import {
  AppText,
  Button,
  DetailRow,
  Panel,
  Pill,
  SectionHeader,
} from '../../common';

export function IdentitySection({ user }: { user: Schema<'Me'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('profile.details.identity')}
        trailing={
          <Pill
            icon={BadgeCheck}
            color="positive"
            label={t('profile.details.verified')}
          />
        }
      />
      <Panel>
        {user.dateOfBirth && (
          <DetailRow
            label={t('onboarding.fields.dateOfBirth')}
            value={format.date(user.dateOfBirth)}
          />
        )}
        <DetailRow
          label={t('profile.details.residence')}
          value={format.country(user.residenceCountry)}
        />
      </Panel>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('profile.details.identityNote')}
      </AppText>
      <Button
        variant="text"
        label={t('profile.details.contactSupport')}
        onPress={() => navigate('Help')}
      />
    </>
  );
}
