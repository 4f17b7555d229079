import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../../api/endpoints/account';
import { useGetPlanQuery } from '../../../api/endpoints/plan';
import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { Banner, OfflineBanner, useOpenLink } from '../../common';

interface ClosureNoticesProps {
  closure: Schema<'Closure'>;
}

/** What the member has to act on at any step of leaving, each with its remedy. */
export function ClosureNotices({ closure }: ClosureNoticesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { step, currency, owedMinor, payableMinor } = closure;
  const { data: overview } = useGetPlanQuery(undefined, {
    skip: step === 'no_account',
  });
  const { data: serviceInfo } = useGetServiceInfoQuery(undefined, {
    skip: step !== 'closed',
  });
  const supportAction = serviceInfo && {
    label: t('accountClosure.contactSupport'),
    onPress: () => openLink(`mailto:${serviceInfo.supportEmail}`),
  };
  const topUpAction = {
    label: t('accountClosure.notices.owedAction'),
    onPress: () => navigation.navigate('TopUp'),
  };

  return (
    <>
      <OfflineBanner />
      {owedMinor > 0 && (
        <Banner
          tone="warning"
          message={t('accountClosure.notices.owed', {
            amount: format.money(owedMinor, currency),
          })}
          action={step === 'closed' ? supportAction : topUpAction}
        />
      )}
      {payableMinor > 0 && (
        <Banner
          tone="warning"
          title={t('accountClosure.notices.payableTitle', {
            amount: format.money(payableMinor, currency),
          })}
          message={t('accountClosure.notices.payable')}
          action={supportAction}
        />
      )}
      {overview?.subscription.willRenew && (
        <Banner
          tone="warning"
          message={t('accountClosure.notices.subscription')}
          action={{
            label: t('accountClosure.notices.subscriptionAction'),
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      )}
    </>
  );
}
