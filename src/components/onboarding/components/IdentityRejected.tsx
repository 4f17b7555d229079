import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../../api/endpoints/account';
import type { Schema } from '../../../api/types';
import { useServices } from '../../../services';
import { Banner, Button, ResultView, Screen } from '../../common';
import { ProspectMenu } from './ProspectMenu';

function SupportButton() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { data: serviceInfo } = useGetServiceInfoQuery();

  return (
    <Button
      icon={Mail}
      label={t('onboarding.identity.rejected.contactSupport')}
      disabled={!serviceInfo}
      onPress={() => links.openUrl(`mailto:${serviceInfo?.supportEmail}`)}
    />
  );
}

export function IdentityRejected({ user }: { user: Schema<'Me'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kycAttemptsLeft, kycRejectionReason } = user;
  const canRetry = kycAttemptsLeft > 0;

  return (
    <Screen
      leading="none"
      headerRight={<ProspectMenu />}
      footer={
        canRetry ? (
          <Button
            label={t('onboarding.identity.rejected.retry')}
            onPress={() => navigation.navigate('IdentityCheck')}
          />
        ) : (
          <SupportButton />
        )
      }
    >
      <ResultView
        status="failure"
        title={t('onboarding.identity.rejected.title')}
        description={
          kycRejectionReason &&
          t(`onboarding.identity.rejected.reasons.${kycRejectionReason}`)
        }
      >
        <Banner
          tone={canRetry ? 'info' : 'warning'}
          message={
            canRetry
              ? t('onboarding.identity.rejected.triesLeft', {
                  count: kycAttemptsLeft,
                })
              : t('errors.kyc_attempts_exceeded')
          }
        />
      </ResultView>
    </Screen>
  );
}
