import { StyleSheet } from 'react-native';

import { useFittedTextStyle } from '../../hooks/useFittedTextStyle';
import { useFormat } from '../../hooks/useFormat';
import type { ColorName, TextVariant } from '../../theme';
import type { MoneyOptions } from '../../utils/money';
import { AppText } from './AppText';

interface FittedTextProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  /** For money that did not move. */
  struckThrough?: boolean;
}

/** One large centred line that shrinks to fit the screen. */
export function FittedText({
  text,
  variant = 'amount',
  color,
  struckThrough,
}: FittedTextProps) {
  const fittedStyle = useFittedTextStyle(text, variant);
  return (
    <AppText
      variant={variant}
      color={color}
      align="center"
      tabular
      allowFontScaling={false}
      style={[fittedStyle, struckThrough && styles.struckThrough]}
    >
      {text}
    </AppText>
  );
}

interface AmountTextProps extends MoneyOptions, Omit<FittedTextProps, 'text'> {
  amountMinor: number;
  currency: string;
}

export function AmountText({
  amountMinor,
  currency,
  exponent,
  showPlus,
  trimZeroFraction,
  ...textProps
}: AmountTextProps) {
  const format = useFormat();
  return (
    <FittedText
      {...textProps}
      text={format.money(amountMinor, currency, {
        exponent,
        showPlus,
        trimZeroFraction,
      })}
    />
  );
}

const styles = StyleSheet.create({
  struckThrough: { textDecorationLine: 'line-through' },
});
