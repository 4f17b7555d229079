import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { Chip } from '../../common';

interface CountryShortcutsProps {
  onSelect: (country: string) => void;
}

const SHORTCUT_COUNTRIES = ['US', 'CA', 'CH', 'IN', 'AU', 'BR', 'PH', 'TR'];

export function CountryShortcuts({ onSelect }: CountryShortcutsProps) {
  const format = useFormat();

  return (
    <View style={styles.chips}>
      {SHORTCUT_COUNTRIES.map((country) => (
        <Chip
          key={country}
          label={format.country(country)}
          onPress={() => onSelect(country)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
