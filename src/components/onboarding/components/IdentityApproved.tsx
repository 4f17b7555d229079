import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { Button, ResultView, Screen } from '../../common';

export function IdentityApproved({ user }: { user: Schema<'Me'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      leading="none"
      footer={
        <Button
          label={t('onboarding.identity.approved.setCode')}
          onPress={() =>
            navigation.reset({ index: 0, routes: [{ name: 'SetAppLock' }] })
          }
        />
      }
    >
      <ResultView
        status="success"
        title={t('onboarding.identity.approved.title', {
          name: user.firstName,
        })}
        description={t(`onboarding.identity.approved.${user.currency}`)}
      />
    </Screen>
  );
}
