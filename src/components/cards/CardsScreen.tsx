import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListCardsQuery } from '../../api/endpoints/cards';
import { ErrorState, OfflineBanner, Screen } from '../common';
import { CardBrowser } from './components/CardBrowser';
import { CardsSkeleton } from './components/CardsSkeleton';
import { PendingChallengeBanner } from './components/PendingChallengeBanner';

export function CardsScreen() {
  const { t } = useTranslation();
  const { data, error, refetch, fulfilledTimeStamp } = useListCardsQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen
      largeTitle={t('cards.title')}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    >
      <OfflineBanner updatedAt={fulfilledTimeStamp} />
      <PendingChallengeBanner />
      {data && <CardBrowser cardList={data} />}
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {!data && !error && <CardsSkeleton />}
    </Screen>
  );
}
