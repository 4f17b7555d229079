import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { type Overlay, useOverlay } from './overlayContext';

/** Returns a function that shows a brief message. The tone defaults to `success`. */
export function useToast(): Overlay['showToast'] {
  return useOverlay().showToast;
}

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopy(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return useCallback(
    (text) => {
      clipboard.copyText(text);
      showToast(t('common.copied'));
    },
    [clipboard, showToast, t]
  );
}
