import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ApiError,
  convertToApiError,
  isOutcomeUnknown,
} from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services';
import { createUuid } from '../../../utils/createUuid';
import { getPayeeLabel } from '../payees';
import { useUnresolvedTransferStore } from './useUnresolvedTransferStore';

/**
 * Confirms and submits a draft, once. Result opens unless the server refuses
 * the request, in which case nothing was taken and `onRefused` is called.
 */
export function useTransferSubmission(
  draft: Schema<'Transfer'>,
  onRefused: (error: ApiError) => void
) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { sendConfirmed, biometricIcon } = useConfirmation();
  const unresolvedStore = useUnresolvedTransferStore();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second press can arrive before the render that disables the button, and must not end the busy state.
  const isSubmittingRef = useRef(false);

  // The finished flow leaves the stack, so that Back cannot return to Review.
  const openResult = (transfer: Schema<'Transfer'>) =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { name: 'TransferResult', params: { transfer } },
        ],
      } as Parameters<typeof CommonActions.reset>[0])
    );

  const sendDraft = (useCode: boolean) => {
    const body: Schema<'TransferSubmission'> = {
      draftId: draft.id,
      idempotencyKey: createUuid(),
      amountMinor: draft.amountMinor,
      feeMinor: draft.feeMinor,
    };
    return sendConfirmed<Schema<'Transfer'>>({
      request: { method: 'POST', path: '/transfers', body },
      reason: t('transfers.review.confirmationReason', {
        amount: format.money(draft.totalMinor, draft.sendCurrency),
        name: getPayeeLabel(draft.payee),
      }),
      useCode,
      beforeSend: () => unresolvedStore.save(draft),
      invalidates: ['Account', 'Transaction', 'Transfer', 'Budget'],
    });
  };

  const submitTransfer = async ({ useCode = false } = {}) => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      const outcome = await sendDraft(useCode);
      if (outcome.status === 'sent') {
        openResult(outcome.data);
      }
    } catch (thrown) {
      const error = convertToApiError(thrown);
      // A conflict means that an earlier request already submitted this draft.
      if (isOutcomeUnknown(thrown) || error.code === 'idempotency_conflict') {
        openResult(draft);
      } else {
        await unresolvedStore.remove();
        haptics.trigger('error');
        onRefused(error);
      }
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  };

  return { submitTransfer, isSubmitting, biometricIcon };
}
