import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentCoveredContext } from '../../../hooks/useIsContentCovered';
import { useAppSelector } from '../../../store/hooks';
import { useAutoLock } from '../hooks/useAutoLock';
import { LockScreen } from '../LockScreen';

/** Shows only the lock screen while the app is locked. `children` stay mounted, so they keep their state. */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useAppSelector(({ lock }) => lock.status === 'locked');
  const recordActivity = useAutoLock();

  function observeTouch() {
    recordActivity();
    return false;
  }

  return (
    <>
      <View
        collapsable={false}
        style={isLocked ? styles.hidden : styles.content}
        onStartShouldSetResponderCapture={observeTouch}
      >
        {children}
      </View>
      {isLocked && (
        <ContentCoveredContext value={false}>
          <LockScreen />
        </ContentCoveredContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
