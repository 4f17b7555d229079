import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetChallengeQuery } from '../../api/endpoints/cards';
import type { ScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { ErrorState, Screen, Skeleton, SkeletonRows } from '../common';
import { ChallengeRequest } from './components/ChallengeRequest';
import { ChallengeResult } from './components/ChallengeResult';

const RESULT_POLL_INTERVAL_MS = 1000;

export function ThreeDSecureScreen({ route }: ScreenProps<'ThreeDSecure'>) {
  const { challengeId } = route.params;
  // A tapped notification can replace the route's challenge; no state may carry over.
  return <ChallengeView key={challengeId} challengeId={challengeId} />;
}

function ChallengeView({ challengeId }: { challengeId: string }) {
  const { t } = useTranslation();
  const [isPolling, setIsPolling] = useState(false);
  const startPolling = useCallback(() => setIsPolling(true), []);
  const { data, error, refetch } = useGetChallengeQuery(challengeId, {
    refetchOnMountOrArgChange: true,
    // Only the server's clock expires a challenge, so ask it once the countdown ends.
    pollingInterval: isPolling ? RESULT_POLL_INTERVAL_MS : 0,
  });

  if (data?.result === 'pending') {
    return <ChallengeRequest challenge={data} onElapsed={startPolling} />;
  }
  if (data) {
    if (isPolling) {
      setIsPolling(false);
    }
    return <ChallengeResult challenge={data} />;
  }
  return (
    <Screen title={t('cards.challenge.title')} leading="close">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <View style={styles.skeleton}>
            <Skeleton width={112} height={112} radius={radii.round} />
            <Skeleton width={160} height={48} />
            <Skeleton width={200} height={20} />
          </View>
          <SkeletonRows count={2} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
});
