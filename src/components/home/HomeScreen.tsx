import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Banner, ErrorState, OfflineBanner, Screen } from '../common';
import { AccountNotices } from './components/AccountNotices';
import { BalanceCard } from './components/BalanceCard';
import { FirstUsePanel } from './components/FirstUsePanel';
import { HomeHeader } from './components/HomeHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { QuickActions } from './components/QuickActions';
import { RecentTransactions } from './components/RecentTransactions';
import { SpendingSummary } from './components/SpendingSummary';

export function HomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { home, error, refetch } = useHome();
  const { user } = useCurrentUser();
  const isOffline = useIsOffline();
  const refreshProps = usePullToRefresh(refetch);

  if (!home) {
    return (
      <Screen leading="none">
        <HomeHeader user={user} />
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <HomeSkeleton />
        )}
      </Screen>
    );
  }

  const { account, usage, spending, recentTransactions, serverTime } = home;
  return (
    <Screen leading="none" {...refreshProps}>
      <HomeHeader user={user} />
      <OfflineBanner updatedAt={serverTime} />
      {error && !isOffline ? (
        <Banner
          tone="warning"
          message={t('home.refreshFailed', {
            time: format.timeOrDayTime(serverTime),
          })}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : null}
      <AccountNotices account={account} />
      <BalanceCard account={account} usage={usage} />
      <QuickActions account={account} />
      {recentTransactions.length === 0 ? (
        <FirstUsePanel account={account} />
      ) : (
        <>
          <SpendingSummary spending={spending} currency={account.currency} />
          <RecentTransactions transactions={recentTransactions} />
        </>
      )}
    </Screen>
  );
}
