import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ReduceMotionContext } from '../../hooks/useReduceMotion';
import { type Overlay, OverlayContext } from './overlayContext';
import { type SheetContent, SheetFrame } from './SheetFrame';
import { Toast, type ToastContent } from './Toast';

interface SheetEntry {
  id: string;
  content: SheetContent;
  /** False while the sheet slides out. */
  isOpen: boolean;
}

function useReduceMotionSetting(): boolean {
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      (isEnabled) => isEnabled && setReduceMotion(true)
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduceMotion
    );
    return () => subscription.remove();
  }, []);
  return reduceMotion;
}

/**
 * Draws sheets and toasts above `children`. They stay in the view tree, because a native
 * modal would appear above the lock screen.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const reduceMotion = useReduceMotionSetting();
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const [toast, setToast] = useState<ToastContent>();

  const overlay = useMemo<Overlay>(
    () => ({
      showSheet: (id, content) =>
        setSheets((current) => {
          const entry = { id, content, isOpen: true };
          return current.some((sheet) => sheet.id === id)
            ? current.map((sheet) => (sheet.id === id ? entry : sheet))
            : [...current, entry];
        }),
      hideSheet: (id) =>
        setSheets((current) =>
          current.map((sheet) =>
            sheet.id === id ? { ...sheet, isOpen: false } : sheet
          )
        ),
      showToast: (message, tone = 'success') => setToast({ message, tone }),
    }),
    []
  );
  const removeSheet = useCallback(
    (id: string) =>
      setSheets((current) => current.filter((sheet) => sheet.id !== id)),
    []
  );
  const removeToast = useCallback(() => setToast(undefined), []);
  const topSheetId = sheets.filter((sheet) => sheet.isOpen).pop()?.id;

  return (
    <ReduceMotionContext value={reduceMotion}>
      <OverlayContext value={overlay}>
        <View style={styles.fill}>
          {/* A flattened view would be created when `aria-hidden` changes, which remounts the native screens. */}
          <View
            collapsable={false}
            aria-hidden={topSheetId !== undefined}
            style={styles.fill}
          >
            {children}
          </View>
          {sheets.map((sheet) => (
            <SheetFrame
              key={sheet.id}
              {...sheet}
              isTopmost={sheet.id === topSheetId}
              onExited={removeSheet}
            />
          ))}
          {toast && <Toast content={toast} onExited={removeToast} />}
        </View>
      </OverlayContext>
    </ReduceMotionContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
