import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useHome } from '../../../hooks/useHome';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { BillingPeriod } from '../../../services/billing';
import { AppText, Banner, Button, ConfirmSheet } from '../../common';
import type { Billing } from '../hooks/useBilling';
import { getBilledPeriod } from '../subscription';

interface PlanActionsProps {
  subscription: Schema<'Subscription'>;
  offerPeriod: BillingPeriod;
  billing: Billing;
}

export function PlanActions({
  subscription,
  offerPeriod,
  billing,
}: PlanActionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const accountStatus = useHome().home?.account.status;
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { billingError, runningAction } = billing;
  const { willRenew, currentPeriodEnd } = subscription;
  const billedPeriod = getBilledPeriod(subscription);
  const period = billedPeriod ?? offerPeriod;
  const getButtonState = (action: typeof runningAction) => ({
    busy: runningAction === action,
    disabled:
      isOffline ||
      billing.isUnavailable ||
      (runningAction !== undefined && runningAction !== action),
  });

  function cancelSubscription() {
    setIsConfirmingCancel(false);
    billing.cancel();
  }

  // The store has already charged, so Subscribe must not be offered again.
  if (billingError?.retryUpload) {
    return (
      <>
        <Banner tone="warning" message={billingError.message} />
        <Button
          label={t('common.retry')}
          disabled={isOffline}
          onPress={billingError.retryUpload}
        />
      </>
    );
  }
  if (
    !willRenew &&
    (accountStatus === 'closing' || accountStatus === 'closed')
  ) {
    return <Banner message={t('errors.account_closed')} />;
  }

  return (
    <>
      {billingError && <Banner tone="danger" message={billingError.message} />}
      {!willRenew && !billingError && (
        <AppText variant="secondary" color="textMuted" align="center">
          {t(`plan.offer.terms.${period}`)}
        </AppText>
      )}
      {willRenew ? (
        <Button
          variant="secondary"
          label={t('plan.cancel.action')}
          onPress={() => setIsConfirmingCancel(true)}
          {...getButtonState('cancel')}
        />
      ) : (
        <Button
          variant="premium"
          label={
            billedPeriod
              ? t('plan.resume')
              : t(`plan.offer.subscribe.${period}`)
          }
          onPress={() => billing.subscribe(period)}
          {...getButtonState('subscribe')}
        />
      )}
      <Button
        variant="text"
        label={t('plan.restore')}
        onPress={() => billing.restore()}
        {...getButtonState('restore')}
      />
      {currentPeriodEnd && (
        <ConfirmSheet
          destructive
          visible={isConfirmingCancel}
          title={t('plan.cancel.title')}
          message={t('plan.cancel.message', {
            date: format.date(currentPeriodEnd),
          })}
          confirmLabel={t('plan.cancel.confirm')}
          cancelLabel={t('plan.cancel.dismiss')}
          onConfirm={cancelSubscription}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
