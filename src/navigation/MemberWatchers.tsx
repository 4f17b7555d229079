import { CardsWatcher } from '../components/cards/CardsWatcher';
import { NotificationsWatcher } from '../components/notifications/NotificationsWatcher';
import { PlanWatcher } from '../components/plan/PlanWatcher';
import { LanguageWatcher } from '../components/settings/LanguageWatcher';
import { TopUpWatcher } from '../components/topUp/TopUpWatcher';
import { TransfersWatcher } from '../components/transfers/TransfersWatcher';
import { useAppSelector } from '../store/hooks';

/** App-wide effects of the features. They mount on each unlock, so none can open a screen under the lock. */
export function MemberWatchers() {
  const isUnlocked = useAppSelector(({ lock }) => lock.status === 'unlocked');
  if (!isUnlocked) {
    return null;
  }
  return (
    <>
      <TransfersWatcher />
      <TopUpWatcher />
      <CardsWatcher />
      <NotificationsWatcher />
      <PlanWatcher />
      <LanguageWatcher />
    </>
  );
}
