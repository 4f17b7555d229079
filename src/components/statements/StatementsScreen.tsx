import { useTranslation } from 'react-i18next';

import { useListStatementsQuery } from '../../api/endpoints/statements';
import { ErrorState, OfflineBanner, Screen, SkeletonRows } from '../common';
import { AccountDetailsPanel } from './components/AccountDetailsPanel';
import { StatementList } from './components/StatementList';

export function StatementsScreen() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useListStatementsQuery();

  if (!data && error && !isFetching) {
    return (
      <Screen title={t('statements.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen title={t('statements.title')}>
      <OfflineBanner />
      <AccountDetailsPanel />
      {data ? <StatementList {...data} /> : <SkeletonRows count={4} />}
    </Screen>
  );
}
