import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `dim` suits a filled control; `highlight` suits a transparent row or key. */
  feedback?: 'dim' | 'highlight';
}

export function Touchable({
  style,
  feedback = 'dim',
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  dim: { opacity: 0.7 },
  highlight: { backgroundColor: colors.pressedOverlay },
});
