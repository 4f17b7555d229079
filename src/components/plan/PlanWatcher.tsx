import { useEffect } from 'react';

import { useSubmitReceiptMutation } from '../../api/endpoints/plan';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services';

/**
 * Sends the store's receipt after each unlock and reconnection. This delivers a
 * purchase whose upload was interrupted and a change made in the store's own app.
 */
export function PlanWatcher() {
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const [submitReceipt] = useSubmitReceiptMutation();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    let isMounted = true;
    billing.getPlan().then((result) => {
      if (isMounted && result.status === 'succeeded') {
        submitReceipt({ receipt: result.purchase.receipt });
      }
    });
    return () => {
      isMounted = false;
    };
  }, [billing, isOffline, submitReceipt]);

  return null;
}
