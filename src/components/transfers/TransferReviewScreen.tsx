import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateTransferDraftMutation } from '../../api/endpoints/transfers';
import type { ApiError } from '../../api/errors';
import { useHasExpired } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { ScreenProps } from '../../navigation/types';
import { Banner, Button, OfflineBanner, Screen } from '../common';
import { RateHold } from './components/RateHold';
import { ReviewSummary } from './components/ReviewSummary';
import { UnresolvedTransferBanner } from './components/UnresolvedTransferBanner';
import { useTransferSubmission } from './hooks/useTransferSubmission';
import { useUnresolvedTransferStore } from './hooks/useUnresolvedTransferStore';

export function TransferReviewScreen({
  navigation,
  route,
}: ScreenProps<'TransferReview'>) {
  const { draft, request, nameCheckOutcome } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const unresolvedDraft = useStoredValue(useUnresolvedTransferStore());
  const [createDraft, renewal] = useCreateTransferDraftMutation();
  const [refusal, setRefusal] = useState<ApiError>();
  const hasQuoteExpired = useHasExpired(draft.quoteExpiresAt);

  const renewDraft = async () => {
    const { data } = await createDraft(request);
    if (data) {
      navigation.setParams({ draft: data });
    }
  };

  const { submitTransfer, isSubmitting, biometricIcon } = useTransferSubmission(
    draft,
    (error) => {
      setRefusal(error);
      if (['fee_changed', 'draft_expired'].includes(error.code)) {
        renewDraft();
      }
    }
  );

  const confirmTransfer = (useCode: boolean) => {
    setRefusal(undefined);
    submitTransfer({ useCode });
  };

  const isExpired = hasQuoteExpired || refusal?.code === 'quote_expired';
  const needsRenewal = (isExpired || renewal.isError) && !isSubmitting;
  // Another transfer waits until the unresolved one has a result, so that nothing is paid twice.
  const isBlocked = isOffline || unresolvedDraft !== undefined;
  const error = renewal.error ?? refusal;
  const duplicateSentAt = draft.review?.duplicateSentAt;

  const buttons = needsRenewal ? (
    <Button
      icon={RefreshCw}
      label={t(draft.rate ? 'transfers.world.refresh' : 'common.retry')}
      disabled={isOffline}
      busy={renewal.isLoading}
      onPress={() => {
        setRefusal(undefined);
        renewDraft();
      }}
    />
  ) : (
    <>
      <Button
        variant="outgoing"
        icon={biometricIcon}
        label={t('transfers.review.confirm')}
        disabled={isBlocked}
        busy={isSubmitting || renewal.isLoading}
        onPress={() => confirmTransfer(false)}
      />
      {biometricIcon && (
        <Button
          variant="text"
          label={t('transfers.review.useCode')}
          disabled={isBlocked || isSubmitting || renewal.isLoading}
          onPress={() => confirmTransfer(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('transfers.review.title')}
      footer={
        <>
          {error && <Banner tone="danger" message={describeError(error)} />}
          {draft.quoteExpiresAt && (
            <RateHold expiresAt={draft.quoteExpiresAt} isExpired={isExpired} />
          )}
          {buttons}
        </>
      }
    >
      <OfflineBanner />
      {unresolvedDraft && <UnresolvedTransferBanner draft={unresolvedDraft} />}
      {duplicateSentAt && (
        <Banner
          tone="warning"
          title={t('transfers.review.duplicateTitle')}
          message={t('transfers.review.duplicateMessage', {
            amount: format.money(draft.amountMinor, draft.sendCurrency),
            time: format.time(duplicateSentAt),
          })}
        />
      )}
      <ReviewSummary draft={draft} nameCheckOutcome={nameCheckOutcome} />
    </Screen>
  );
}
