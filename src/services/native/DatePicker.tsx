import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { parseDate, toCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../datePicker';

// `parseDate` and `toCalendarDate` both use local time, so no date shifts by a day.
function parseDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: parseDate(value),
    minimumDate: parseDate(minimumDate),
    maximumDate: parseDate(maximumDate),
  };
}

function DateWheels(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...parseDates(props)}
      mode="date"
      display="spinner"
      themeVariant="dark"
      locale={props.language}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

// The library's component reopens the dialog whenever a callback prop changes.
function DateDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDates(props),
      mode: 'date',
      startOnYearSelection: true,
      onValueChange(_event, date) {
        props.onChange(toCalendarDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <DateDialog {...props} />
  ) : (
    <DateWheels {...props} />
  );
}
