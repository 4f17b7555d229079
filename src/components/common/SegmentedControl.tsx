import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Darkens the track, for use on a panel. */
  inset?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  inset,
}: SegmentedControlProps<Value>) {
  const { haptics } = useServices();
  return (
    <View role="tablist" style={[styles.track, inset && styles.insetTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="secondaryStrong"
                align="center"
                color={isSelected ? 'textPrimary' : 'textMuted'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  insetTrack: { backgroundColor: colors.background },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.segment,
  },
  selectedSegment: { backgroundColor: colors.border },
});
