import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Schema } from '../../../api/types';
import { useUnresolvedTransferStore } from './useUnresolvedTransferStore';

/** Returns the draft that was unresolved when the screen gained focus. */
export function useUnresolvedDraft(): Schema<'Transfer'> | undefined {
  const { load } = useUnresolvedTransferStore();
  const [draft, setDraft] = useState<Schema<'Transfer'>>();

  useFocusEffect(
    useCallback(() => {
      load().then((unresolved) => setDraft(unresolved?.draft));
    }, [load])
  );

  return draft;
}
