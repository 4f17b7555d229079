/**
 * Mount the picker to open it. Android shows a dialog, which calls `onChange`
 * if a date is confirmed and then `onClose`. iOS shows inline wheels, which
 * call only `onChange`. Dates are calendar dates in YYYY-MM-DD form.
 */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  language: string;
  accessibilityLabel: string;
  onChange(date: string): void;
  onClose(): void;
}
