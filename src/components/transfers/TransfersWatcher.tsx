import { useEffect } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useUnresolvedTransferStore } from './hooks/useUnresolvedTransferStore';

// These screens already follow the submission when the app is unlocked again.
const FOLLOWING_ROUTES = ['TransferReview', 'TransferResult'];

/** After a restart or an unlock, opens the result of a submission whose reply never arrived. */
export function TransfersWatcher() {
  const { load } = useUnresolvedTransferStore();

  useEffect(() => {
    load().then((draft) => {
      const routeName = navigationRef.getCurrentRoute()?.name ?? '';
      if (draft && !FOLLOWING_ROUTES.includes(routeName)) {
        navigationRef.navigate('TransferResult', { transfer: draft });
      }
    });
  }, [load]);

  return null;
}
