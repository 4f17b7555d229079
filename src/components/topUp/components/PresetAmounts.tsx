import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { formatAmountInput } from '../../../utils/amountInput';
import { Chip } from '../../common';

const PRESET_AMOUNTS_MINOR = [2000, 5000, 10000, 20000];

interface PresetAmountsProps {
  currency: string;
  /** Receives the amount as input text. */
  onSelect: (text: string) => void;
}

/** Left out on a short screen, where the keypad needs the height. */
export function PresetAmounts({ currency, onSelect }: PresetAmountsProps) {
  const format = useFormat();
  const language = useLanguage();
  if (useWindowDimensions().height < COMPACT_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View style={styles.presets}>
      {PRESET_AMOUNTS_MINOR.map((amountMinor) => (
        <Chip
          key={amountMinor}
          label={format.money(amountMinor, currency, {
            trimZeroFraction: true,
          })}
          onPress={() => onSelect(formatAmountInput(amountMinor, language))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
