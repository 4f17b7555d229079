import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useOverlay } from './overlayContext';
import type { SheetContent } from './SheetFrame';

export interface SheetProps extends SheetContent {
  visible: boolean;
}

/**
 * A bottom sheet for a short task. `OverlayProvider` renders the children, so they do not
 * receive the contexts between it and this element, such as the screen's navigation or form.
 */
export function Sheet({ visible, ...content }: SheetProps) {
  const id = useId();
  const overlay = useOverlay();
  const navigation = useContext(NavigationContext);
  const { onClose } = content;

  useLayoutEffect(() => {
    if (!visible) {
      return;
    }
    Keyboard.dismiss();
    return () => overlay.hideSheet(id);
  }, [id, overlay, visible]);

  // Runs after every render, to pass on the latest children.
  useLayoutEffect(() => {
    if (visible) {
      overlay.showSheet(id, content);
    }
  });

  // A screen that opens by itself, such as a payment approval, must not appear under the sheet.
  useEffect(
    () =>
      visible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [navigation, onClose, visible]
  );

  return null;
}
