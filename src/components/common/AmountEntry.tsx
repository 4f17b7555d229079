import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFittedTextStyle } from '../../hooks/useFittedTextStyle';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, spacing } from '../../theme';
import { appendAmountKey, parseAmountInput } from '../../utils/amountInput';
import { formatMoneyParts, SEPARATORS } from '../../utils/money';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Keypad } from './Keypad';

interface TypedAmountProps {
  text: string;
  amountMinor: number;
  currency: string;
}

/** Shows the whole formatted amount, with the decimals that are not typed yet dimmed. */
function TypedAmount({ text, amountMinor, currency }: TypedAmountProps) {
  const { prefix, integer, fraction, suffix } = formatMoneyParts(
    amountMinor,
    currency,
    useLanguage()
  );
  const amountText = prefix + integer + fraction + suffix;
  const fittedStyle = useFittedTextStyle(amountText, 'entry');
  useAnnouncement(text === '' ? undefined : amountText);
  const typedFractionLength = text.includes('.')
    ? text.length - text.indexOf('.')
    : 0;
  return (
    <AppText
      variant="entry"
      color={text === '' ? 'textDisabled' : 'textPrimary'}
      align="center"
      allowFontScaling={false}
      style={fittedStyle}
    >
      {prefix + integer + fraction.slice(0, typedFractionLength)}
      <Text style={styles.untyped}>{fraction.slice(typedFractionLength)}</Text>
      {suffix}
    </AppText>
  );
}

interface AmountEntryProps {
  currency: string;
  /** Digits with either decimal separator, as `formatAmountInput` returns them. */
  initialText?: string;
  /** Receives 0 while nothing is typed or `validate` refuses the amount. */
  onChange: (amountMinor: number) => void;
  /** Returns the message for an amount that is not accepted. */
  validate?: (amountMinor: number) => string | undefined;
  /** Replaces the badge. */
  error?: string;
  caption?: string;
  badge?: ReactNode;
  /** Sits directly above the keypad. */
  accessory?: ReactNode;
}

/** A large amount with its own keypad. It fills the free height of a screen. */
export function AmountEntry({
  currency,
  initialText = '',
  onChange,
  validate,
  error,
  caption,
  badge,
  accessory,
}: AmountEntryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState(initialText.replace(',', '.'));
  const amountMinor = parseAmountInput(text).amountMinor ?? 0;

  const validationError = validate?.(amountMinor);
  const acceptedMinor = validationError ? 0 : amountMinor;
  const errorMessage = error ?? validationError;

  const reportAmount = useEffectEvent(onChange);
  useEffect(() => {
    reportAmount(acceptedMinor);
  }, [acceptedMinor]);

  const appendKey = useCallback(
    (key: string) => setText((current) => appendAmountKey(current, key)),
    []
  );
  const deleteKey = useCallback(
    () => setText((current) => current.slice(0, -1)),
    []
  );
  const decimalKey = useMemo(
    () => ({
      label: t('common.decimalSeparator'),
      text: SEPARATORS[language].decimal,
      onPress: () => appendKey('.'),
    }),
    [t, language, appendKey]
  );

  return (
    <View style={styles.entry}>
      <View style={styles.display}>
        <TypedAmount
          text={text}
          amountMinor={amountMinor}
          currency={currency}
        />
        {caption ? (
          <AppText variant="secondary" color="textMuted" align="center">
            {caption}
          </AppText>
        ) : null}
        <View style={styles.status}>
          {errorMessage ? (
            <FieldError message={errorMessage} centered />
          ) : (
            badge
          )}
        </View>
      </View>
      {accessory}
      <Keypad onDigit={appendKey} onDelete={deleteKey} leftKey={decimalKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, gap: spacing.xs, marginBottom: -spacing.md },
  display: { flexGrow: 1, justifyContent: 'center' },
  status: { minHeight: 48, justifyContent: 'center' },
  untyped: { color: colors.textDisabled },
});
