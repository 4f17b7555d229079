import { useGetCurrentUserQuery } from '../../api/endpoints/account';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ErrorState, Screen, SkeletonRows } from '../common';
import { IdentityApproved } from './components/IdentityApproved';
import { IdentityIntro } from './components/IdentityIntro';
import { IdentityPending } from './components/IdentityPending';
import { IdentityRejected } from './components/IdentityRejected';
import { ProspectMenu } from './components/ProspectMenu';

/** The WebSocket normally reports the decision first. */
const POLL_INTERVAL_MS = 10_000;

/** Shows where the identity check stands on the server, so onboarding resumes after any restart. */
export function IdentityStatusScreen() {
  const { user, error, refetch } = useCurrentUser();
  useGetCurrentUserQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
    skip: user?.kycStatus !== 'pending',
  });

  if (!user) {
    return (
      <Screen leading="none" headerRight={<ProspectMenu />}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  switch (user.kycStatus) {
    case 'none':
      return <IdentityIntro />;
    case 'pending':
      return <IdentityPending />;
    case 'rejected':
      return <IdentityRejected user={user} />;
    case 'approved':
      return <IdentityApproved user={user} />;
  }
}
