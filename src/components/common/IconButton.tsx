import { StyleSheet } from 'react-native';

import { type ColorName, radii, sizes } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} size={size} color={disabled ? 'border' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
