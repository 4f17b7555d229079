import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { AppText, CodeDots, FieldError, IconBadge, Keypad } from '../../common';

const PIN_LENGTH = 4;

interface PinEntryProps {
  /** Receives a PIN that was typed twice. Resolves to a message when it is refused. */
  onSubmit: (pin: string) => Promise<string | undefined>;
  disabled: boolean;
}

/** Asks for a new card PIN twice. The digits stay in this component's state. */
export function PinEntry({ onSubmit, disabled }: PinEntryProps) {
  const { t } = useTranslation();
  const hasBadge = useWindowDimensions().height >= COMPACT_WINDOW_HEIGHT;
  // The first entry, followed by its repetition.
  const [digits, setDigits] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [errorCount, setErrorCount] = useState(0);
  const isRepeating = digits.length >= PIN_LENGTH;
  const isComplete = digits.length === 2 * PIN_LENGTH;
  useAnnouncement(isRepeating ? t('cards.pin.repeat') : undefined);

  async function handleDigit(digit: string) {
    const nextDigits = digits + digit;
    setDigits(nextDigits);
    setErrorText(undefined);
    if (nextDigits.length < 2 * PIN_LENGTH) {
      return;
    }
    const pin = nextDigits.slice(0, PIN_LENGTH);
    const message = nextDigits.endsWith(pin)
      ? await onSubmit(pin)
      : t('cards.pin.mismatch');
    setDigits('');
    if (message) {
      setErrorText(message);
      setErrorCount((count) => count + 1);
    }
  }

  return (
    <>
      <View style={styles.prompt}>
        {hasBadge && <IconBadge icon={KeyRound} color="accent" size={56} />}
        <AppText variant="subtitle" align="center" role="heading">
          {t(isRepeating ? 'cards.pin.repeat' : 'cards.pin.choose')}
        </AppText>
        <CodeDots
          length={PIN_LENGTH}
          filledCount={isRepeating ? digits.length - PIN_LENGTH : digits.length}
          shakeCount={errorCount}
        />
        <View style={styles.message}>
          {errorText ? (
            <FieldError message={errorText} />
          ) : (
            <AppText variant="secondary" color="textMuted" align="center">
              {t('cards.pin.hint')}
            </AppText>
          )}
        </View>
      </View>
      <Keypad
        onDigit={handleDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        disabled={disabled || isComplete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  message: { minHeight: 40 },
});
