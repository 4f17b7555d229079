import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps, getFieldBoxStyle } from './FieldFrame';
import { Icon, type IconComponent } from './Icon';
import { type Option, OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as the user reads it. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder,
  icon = ChevronDown,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('common.select');
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={getFieldBoxStyle(false, fieldProps.error)}
      >
        <AppText
          color={valueText && !disabled ? 'textPrimary' : 'textMuted'}
          style={styles.value}
        >
          {text}
        </AppText>
        {!disabled && <Icon icon={icon} color="textMuted" />}
      </Touchable>
    </FieldFrame>
  );
}

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  searchable?: boolean;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  searchable,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        searchable={searchable}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
