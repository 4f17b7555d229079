import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { colors, radii, sizes } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** When defined, the chip is a radio button. Otherwise it is a plain button. */
  selected?: boolean;
  icon?: IconComponent;
  onPress: () => void;
}

export function Chip({ label, selected, icon, onPress }: ChipProps) {
  const { haptics } = useServices();
  const color = selected ? 'textOnFill' : 'textPrimary';
  const selectChip = () => {
    haptics.trigger('selection');
    onPress();
  };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={selectChip}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="secondaryStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
});
