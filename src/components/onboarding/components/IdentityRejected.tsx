import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../../api/endpoints/account';
import type { Schema } from '../../../api/types';
import {
  Banner,
  Button,
  CopyRow,
  Panel,
  ResultView,
  Screen,
  useOpenLink,
} from '../../common';
import { ProspectMenu } from './ProspectMenu';

/** The address can also be copied, for a phone without a mail app. */
function SupportActions() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: serviceInfo, error, refetch } = useGetServiceInfoQuery();

  if (!serviceInfo) {
    return error ? (
      <Button label={t('common.retry')} onPress={refetch} />
    ) : null;
  }
  return (
    <>
      <Panel>
        <CopyRow
          label={t('settings.help.email')}
          value={serviceInfo.supportEmail}
        />
      </Panel>
      <Button
        icon={Mail}
        label={t('onboarding.identity.rejected.contactSupport')}
        onPress={() => openLink(`mailto:${serviceInfo.supportEmail}`)}
      />
    </>
  );
}

export function IdentityRejected({ user }: { user: Schema<'Me'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kycAttemptsLeft, kycRejectionReason } = user;
  const canRetry = kycAttemptsLeft > 0;

  function describeRejection(reason: Schema<'KycRejectionReason'>) {
    const cause = t(`onboarding.identity.rejected.reasons.${reason}`);
    const advice = t(`onboarding.identity.rejected.advice.${reason}`);
    return canRetry ? `${cause} ${advice}` : cause;
  }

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
          <SupportActions />
        )
      }
    >
      <ResultView
        status="failure"
        title={t('onboarding.identity.rejected.title')}
        description={
          kycRejectionReason && describeRejection(kycRejectionReason)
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
