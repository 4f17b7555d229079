import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsContentCovered } from './useIsContentCovered';

/**
 * Makes the screen reader speak `message` when it appears or changes. A screen that is
 * in the background or under the lock screen stays silent.
 */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useIsContentCovered();
  const navigation = useContext(NavigationContext);

  const announce = useEffectEvent((text: string) => {
    if (!isCovered && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  });

  useEffect(() => {
    if (message) {
      announce(message);
    }
  }, [message]);
}
