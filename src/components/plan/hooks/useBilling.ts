import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitReceiptMutation } from '../../../api/endpoints/plan';
import { isApiError, isOutcomeUnknown } from '../../../api/errors';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../services';
import type { BillingPeriod, BillingResult } from '../../../services/billing';
import { useToast } from '../../common';

type BillingAction = 'subscribe' | 'cancel' | 'restore';

interface BillingError {
  message: string;
  /** Present when the store has acted and only the receipt upload is left to do. */
  retryUpload?: () => void;
}

const STORE_ERROR_KEYS = {
  subscribe: { failed: 'paymentFailed', not_found: 'storeFailed' },
  cancel: { failed: 'storeFailed', not_found: 'otherStoreAccount' },
  restore: { failed: 'storeFailed', not_found: 'nothingToRestore' },
} as const;

/** Runs a store action, then has the server verify the resulting receipt. */
export function useBilling() {
  const { t } = useTranslation();
  const { billing, haptics } = useServices();
  const describeError = useErrorMessage();
  const showToast = useToast();
  const [submitReceipt] = useSubmitReceiptMutation();
  const [runningAction, setRunningAction] = useState<BillingAction>();
  const [billingError, setBillingError] = useState<BillingError>();
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    billing
      .getPlan()
      .then(({ status }) => setIsUnavailable(status === 'unavailable'));
  }, [billing]);

  function reportError(newError: BillingError) {
    haptics.trigger('error');
    setBillingError(newError);
  }

  async function deliverReceipt(action: BillingAction, receipt: string) {
    try {
      await submitReceipt({ receipt }).unwrap();
      showToast(t(`plan.done.${action}`));
    } catch (error) {
      if (isApiError(error) && error.code === 'billing_unavailable') {
        setIsUnavailable(true);
      } else if (isOutcomeUnknown(error)) {
        reportError({
          message: t('plan.problems.notDelivered'),
          retryUpload: () => runAction(action, () => billing.getPlan()),
        });
      } else {
        reportError({ message: describeError(error) });
      }
    }
  }

  async function runAction(
    action: BillingAction,
    callStore: () => Promise<BillingResult>
  ) {
    setRunningAction(action);
    setBillingError(undefined);
    const result = await callStore();
    if (result.status === 'succeeded') {
      await deliverReceipt(action, result.purchase.receipt);
    } else if (result.status === 'unavailable') {
      setIsUnavailable(true);
    } else if (result.status !== 'cancelled') {
      reportError({
        message: t(`plan.problems.${STORE_ERROR_KEYS[action][result.status]}`),
      });
    }
    setRunningAction(undefined);
  }

  return {
    runningAction,
    billingError,
    isUnavailable,
    subscribe: (period: BillingPeriod) =>
      runAction('subscribe', () => billing.subscribe(period)),
    cancel: () => runAction('cancel', () => billing.cancel()),
    restore: () => runAction('restore', () => billing.restore()),
  };
}

export type Billing = ReturnType<typeof useBilling>;
