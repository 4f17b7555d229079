import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPlanQuery } from '../../api/endpoints/plan';
import type { ScreenProps } from '../../navigation/types';
import type { BillingPeriod } from '../../services/billing';
import { radii } from '../../theme';
import {
  Banner,
  DetailRow,
  ErrorState,
  OfflineBanner,
  Panel,
  Screen,
  Skeleton,
} from '../common';
import { AllowanceUsage } from './components/AllowanceUsage';
import { CurrentPremium } from './components/CurrentPremium';
import { PlanActions } from './components/PlanActions';
import { PlanComparison } from './components/PlanComparison';
import { PremiumOffer } from './components/PremiumOffer';
import { useBilling } from './hooks/useBilling';
import { getBilledPeriod } from './subscription';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const {
    data: overview,
    error,
    refetch,
  } = useGetPlanQuery(undefined, { refetchOnMountOrArgChange: true });
  const billing = useBilling();
  const [offerPeriod, setOfferPeriod] = useState<BillingPeriod>('year');

  if (!overview) {
    return (
      <Screen title={t('plan.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <>
            <Skeleton height={184} radius={radii.panel} />
            <Skeleton height={228} radius={radii.panel} />
            <Skeleton height={56} radius={radii.panel} />
          </>
        )}
      </Screen>
    );
  }

  const { subscription } = overview;
  const isPremium = subscription.plan === 'premium';
  return (
    <Screen
      title={t('plan.title')}
      footer={
        <PlanActions
          subscription={subscription}
          offerPeriod={offerPeriod}
          billing={billing}
        />
      }
    >
      <OfflineBanner />
      {billing.isUnavailable && (
        <Banner
          tone="warning"
          message={t('plan.problems.unavailable')}
          action={{
            label: t('plan.inviteAction'),
            onPress: () => navigation.navigate('Invite'),
          }}
        />
      )}
      {isPremium && <CurrentPremium subscription={subscription} />}
      {isPremium && <AllowanceUsage usage={overview.usage} />}
      {!getBilledPeriod(subscription) && (
        <PremiumOffer
          overview={overview}
          period={offerPeriod}
          onPeriodChange={setOfferPeriod}
        />
      )}
      <PlanComparison overview={overview} />
      {!isPremium && (
        <Panel>
          <DetailRow
            label={t('plan.current.label')}
            value={t('plan.names.free')}
          />
        </Panel>
      )}
    </Screen>
  );
}
