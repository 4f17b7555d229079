import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps, getFieldBoxStyle } from './FieldFrame';

interface OneTimeCodeFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (code: string) => void;
  length?: number;
}

/** One box per digit, under a single invisible input, so that paste and autofill work. */
export function OneTimeCodeField({
  label,
  hideLabel,
  error,
  hint,
  value,
  onChangeText,
  length = 6,
  onFocus,
  onBlur,
  ...inputProps
}: OneTimeCodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused
    ? Math.min(value.length, length - 1)
    : undefined;
  return (
    <FieldFrame label={label} hideLabel={hideLabel} error={error} hint={hint}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                getFieldBoxStyle(index === activeIndex, error),
                styles.box,
              ]}
            >
              <AppText variant="subtitle" tabular maxFontSizeMultiplier={1.5}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardType="number-pad"
          keyboardAppearance="dark"
          autoComplete="one-time-code"
          // `caretHidden` would disable Android's long-press Paste.
          selectionColor={colors.transparent}
          {...inputProps}
          value={value}
          // `maxLength` would cut a pasted "123 456" before its space is removed.
          onChangeText={(text) =>
            onChangeText(text.replace(/\D/g, '').slice(0, length))
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    // iOS ignores touches on a view with an opacity of 0.01 or less.
    opacity: 0.02,
    color: colors.transparent,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
