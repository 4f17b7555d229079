import { useTranslation } from 'react-i18next';

import { useListCardsQuery } from '../../api/endpoints/cards';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ErrorState, OfflineBanner, Screen } from '../common';
import { CardBrowser } from './components/CardBrowser';
import { CardsSkeleton } from './components/CardsSkeleton';
import { PendingChallengeBanner } from './components/PendingChallengeBanner';

export function CardsScreen() {
  const { t } = useTranslation();
  const { data, error, refetch, fulfilledTimeStamp } = useListCardsQuery();
  const pullToRefresh = usePullToRefresh(refetch);

  return (
    <Screen largeTitle={t('cards.title')} {...pullToRefresh}>
      <OfflineBanner updatedAt={fulfilledTimeStamp} />
      <PendingChallengeBanner />
      {data && <CardBrowser cardList={data} />}
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {!data && !error && <CardsSkeleton />}
    </Screen>
  );
}
