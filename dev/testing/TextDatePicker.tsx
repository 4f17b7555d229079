import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services';

/** Behaves as Android's dialog does: changing the text picks a date and closes. */
export function TextDatePicker({
  value,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps) {
  function pickDate(date: string) {
    onChange(date);
    onClose();
  }

  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={pickDate}
    />
  );
}
