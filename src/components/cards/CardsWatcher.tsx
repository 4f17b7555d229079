import { useEffect, useRef } from 'react';

import { useListPendingChallengesQuery } from '../../api/endpoints/cards';
import { useIsContentCovered } from '../../hooks/useIsContentCovered';
import { navigationRef } from '../../navigation/navigationRef';

/**
 * Opens each pending 3-D Secure challenge once per unlock. The list is fetched
 * on unlock, on return to the foreground and on a live event, so it needs no
 * notification permission.
 */
export function CardsWatcher() {
  const { data, isFetching } = useListPendingChallengesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const isCovered = useIsContentCovered();
  const openedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!data || isFetching || isCovered) {
      return;
    }
    const { items } = data;

    function openNextChallenge() {
      const route = navigationRef.getCurrentRoute();
      // Replacing the visible challenge could make a tap approve another payment.
      if (route?.name === 'ThreeDSecure') {
        openedIds.current.add(route.params.challengeId);
        return;
      }
      const challenge = items.find(({ id }) => !openedIds.current.has(id));
      if (challenge) {
        openedIds.current.add(challenge.id);
        navigationRef.navigate('ThreeDSecure', { challengeId: challenge.id });
      }
    }

    openNextChallenge();
    return navigationRef.addListener('state', openNextChallenge);
  }, [data, isFetching, isCovered]);

  return null;
}
