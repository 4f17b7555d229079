import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../services';
import { type ColorName, radii, sizes } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_KEY_HEIGHT = 68;
/** The height that the rest of a keypad screen needs. */
const RESERVED_HEIGHT = 540;

export interface KeypadKey {
  /** Read by screen readers. */
  label: string;
  icon?: IconComponent;
  text?: string;
  onPress: () => void;
}

interface KeyProps extends KeypadKey {
  iconColor?: ColorName;
  disabled?: boolean;
}

function Key({
  label,
  icon,
  text = label,
  iconColor,
  disabled,
  onPress,
}: KeyProps) {
  const { haptics } = useServices();
  const pressKey = () => {
    haptics.trigger('keyPress');
    onPress();
  };
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      disabled={disabled}
      onPress={pressKey}
      style={styles.key}
    >
      {icon ? (
        <Icon
          icon={icon}
          size={26}
          color={disabled ? 'textDisabled' : iconColor}
        />
      ) : (
        <AppText
          variant="title"
          color={disabled ? 'textDisabled' : 'textPrimary'}
          maxFontSizeMultiplier={1.25}
          style={styles.digit}
        >
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The bottom left key: a decimal separator or the biometric prompt. */
  leftKey?: KeypadKey;
  disabled?: boolean;
}

/** With stable props, a key press does not render the keypad again. */
export const Keypad = memo(function KeypadView({
  onDigit,
  onDelete,
  leftKey,
  disabled,
}: KeypadProps) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const keyHeight = Math.min(
    MAX_KEY_HEIGHT,
    Math.max(sizes.touchTarget, (windowHeight - RESERVED_HEIGHT) / 4)
  );
  const rowStyle = [styles.row, { height: keyHeight }];
  const renderDigit = (digit: string) => (
    <Key
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
    />
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {leftKey ? (
          <Key {...leftKey} iconColor="accent" disabled={disabled} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigit('0')}
        <Key
          label={t('common.delete')}
          icon={Delete}
          disabled={disabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { alignSelf: 'stretch' },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
  },
  digit: { fontWeight: '500' },
});
