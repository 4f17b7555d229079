import type { CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/services';

const style: CSSProperties = {
  padding: 16,
  border: 0,
  borderRadius: 12,
  font: '16px Roboto, sans-serif',
};

/** Behaves as the inline iOS picker does: it reports each change and stays open. */
export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      style={style}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
