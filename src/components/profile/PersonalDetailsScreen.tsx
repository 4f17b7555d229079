import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ErrorState, OfflineBanner, Screen, SkeletonRows } from '../common';
import { ContactSection } from './components/ContactSection';
import { IdentitySection } from './components/IdentitySection';
import { ProfileHeader } from './components/ProfileHeader';

export function PersonalDetailsScreen() {
  const { t } = useTranslation();
  const { user, error, refetch } = useCurrentUser();
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen title={t('profile.details.title')} {...refreshProps}>
      {user && (
        <>
          <OfflineBanner />
          <ProfileHeader user={user} />
          <ContactSection user={user} />
          <IdentitySection user={user} />
        </>
      )}
      {!user &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows count={3} />
        ))}
    </Screen>
  );
}
