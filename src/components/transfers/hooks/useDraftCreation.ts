import { useNavigation } from '@react-navigation/native';

import { useCreateTransferDraftMutation } from '../../../api/endpoints/transfers';
import { isApiError } from '../../../api/errors';
import type { Schema } from '../../../api/types';

/** Creates a draft and opens Review with it. Every transfer type ends this way. */
export function useDraftCreation() {
  const navigation = useNavigation();
  const [createDraft, { isLoading, error, reset }] =
    useCreateTransferDraftMutation();

  const openReview = async (
    request: Schema<'TransferDraftRequest'>,
    nameCheckOutcome?: Schema<'NameCheck'>['outcome']
  ) => {
    const { data: draft } = await createDraft(request);
    if (draft) {
      // A later draft needs a new price, so the request is kept without its quote.
      navigation.navigate('TransferReview', {
        draft,
        request: { ...request, quoteId: undefined },
        nameCheckOutcome,
      });
    }
  };

  return {
    openReview,
    isCreating: isLoading,
    error: isApiError(error) ? error : undefined,
    clearError: reset,
  };
}
