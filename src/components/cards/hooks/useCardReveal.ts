import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../services';
import { useToast } from '../../common';

export const REVEAL_DURATION_SEC = 30;

export interface CardReveal {
  details?: Schema<'CardDetails'>;
  isLoading: boolean;
  showDetails: () => Promise<void>;
  hideDetails: () => void;
}

/**
 * Holds the full number and CVV of `cardId` in component state only. They are
 * dropped after `REVEAL_DURATION_SEC`, and when the card, the screen or the app
 * goes out of view.
 */
export function useCardReveal(cardId: string | undefined): CardReveal {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const { sendConfirmed } = useConfirmation();
  const showToast = useToast();
  const describeError = useErrorMessage();
  const isFocused = useIsFocused();
  const [isLoading, setIsLoading] = useState(false);
  const [revealed, setRevealed] = useState<{
    cardId: string | undefined;
    details: Schema<'CardDetails'>;
  }>();
  const hideDetails = useCallback(() => setRevealed(undefined), []);

  if (revealed && (!isFocused || revealed.cardId !== cardId)) {
    setRevealed(undefined);
  }

  useEffect(() => {
    if (!revealed) {
      return;
    }
    const timer = setTimeout(hideDetails, REVEAL_DURATION_SEC * 1000);
    const unsubscribe = lifecycle.subscribe((status) => {
      if (status === 'background') {
        hideDetails();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [revealed, lifecycle, hideDetails]);

  async function showDetails() {
    setIsLoading(true);
    try {
      const outcome = await sendConfirmed<Schema<'CardDetails'>>({
        request: { method: 'POST', path: `/cards/${cardId}/reveal` },
        reason: t('cards.prompts.reveal'),
      });
      if (outcome.status === 'sent') {
        setRevealed({ cardId, details: outcome.data });
      }
    } catch (error) {
      showToast(describeError(error), 'danger');
    } finally {
      setIsLoading(false);
    }
  }

  return { details: revealed?.details, isLoading, showDetails, hideDetails };
}
