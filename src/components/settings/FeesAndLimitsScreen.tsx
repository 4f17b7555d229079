import { useTranslation } from 'react-i18next';

import { useGetLimitsQuery } from '../../api/endpoints/settings';
import { ErrorState, OfflineBanner, Screen, SkeletonRows } from '../common';
import { FeeList } from './components/FeeList';
import { RemainingLimits } from './components/RemainingLimits';

export function FeesAndLimitsScreen() {
  const { t } = useTranslation();
  const { data: limits, error, refetch } = useGetLimitsQuery();
  const title = t('settings.rows.feesAndLimits');

  if (!limits) {
    return (
      <Screen title={title}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows count={6} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <OfflineBanner />
      <RemainingLimits limits={limits} />
      <FeeList limits={limits} />
    </Screen>
  );
}
