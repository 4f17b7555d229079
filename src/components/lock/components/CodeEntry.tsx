import { useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CODE_LENGTH } from '../../../security/lockPolicy';
import { useServices } from '../../../services';
import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { AppText, CodeDots, Keypad, type KeypadKey, Logo } from '../../common';

export interface CodeEntryProps {
  title: string;
  description?: string;
  /** Shown below the dots. */
  error?: string;
  leftKey?: KeypadKey;
  /** Receives the six digits and returns whether they are accepted. The dots then empty. */
  onSubmit(code: string): boolean | Promise<boolean>;
}

/** Dots and keypad. The digits exist only in this component. */
export function CodeEntry({
  title,
  description,
  error,
  leftKey,
  onSubmit,
}: CodeEntryProps) {
  const { crashReporter } = useServices();
  const hasLogo = useWindowDimensions().height >= COMPACT_WINDOW_HEIGHT;
  // A ref, so that key presses within one render cannot submit twice.
  const digitsRef = useRef('');
  const [filledCount, setFilledCount] = useState(0);
  const [shakeCount, setShakeCount] = useState(0);
  useAnnouncement(error);

  const setDigits = useCallback((digits: string) => {
    digitsRef.current = digits;
    setFilledCount(digits.length);
  }, []);

  const appendDigit = useCallback(
    async (digit: string) => {
      if (digitsRef.current.length === CODE_LENGTH) {
        return;
      }
      setDigits(digitsRef.current + digit);
      if (digitsRef.current.length < CODE_LENGTH) {
        return;
      }
      try {
        if (!(await onSubmit(digitsRef.current))) {
          setShakeCount((count) => count + 1);
        }
      } catch (cause) {
        crashReporter.captureError(cause);
      }
      setDigits('');
    },
    [crashReporter, onSubmit, setDigits]
  );

  const deleteDigit = useCallback(() => {
    if (digitsRef.current.length < CODE_LENGTH) {
      setDigits(digitsRef.current.slice(0, -1));
    }
  }, [setDigits]);

  return (
    <View style={styles.container}>
      <View style={[styles.header, hasLogo && styles.spaciousHeader]}>
        {hasLogo && <Logo size={52} />}
        <View style={styles.texts}>
          <AppText variant="subtitle" align="center" role="heading">
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="secondary" color="textMuted" align="center">
              {description}
            </AppText>
          )}
        </View>
        <CodeDots filledCount={filledCount} shakeCount={shakeCount} />
        {error !== undefined && (
          <AppText variant="secondary" color="danger" align="center">
            {error}
          </AppText>
        )}
      </View>
      <Keypad onDigit={appendDigit} onDelete={deleteDigit} leftKey={leftKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  header: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
  spaciousHeader: { gap: spacing.gutter, paddingTop: spacing.xxl },
  texts: { gap: spacing.xs },
});
