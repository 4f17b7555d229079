import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps, getFieldBoxStyle } from './FieldFrame';
import { Icon, type IconComponent } from './Icon';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  /** Fixed text or a control before the input. */
  prefix?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hideLabel={hideLabel} error={error} hint={hint}>
      <View
        style={[
          getFieldBoxStyle(isFocused, error),
          trailing ? styles.boxWithTrailing : undefined,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        {typeof prefix === 'string' ? (
          <AppText color="textMuted">{prefix}</AppText>
        ) : (
          prefix
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
