import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const LOCAL_MIDNIGHT = new Date(1990, 4, 17);

function renderPicker(platform: 'ios' | 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    value: '2000-01-01',
    minimumDate: '1900-01-01',
    maximumDate: '2009-01-10',
    language: 'en',
    accessibilityLabel: 'Date of birth',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('reports the local calendar date of the iOS wheels', () => {
  const { onChange } = renderPicker('ios');

  const wheels = screen.getByLabelText('Date of birth');
  fireEvent(wheels, 'valueChange', EVENT, LOCAL_MIDNIGHT);

  expect(onChange).toHaveBeenCalledWith('1990-05-17');
});

it('reports the date confirmed in the Android dialog and closes', () => {
  const { onChange, onClose } = renderPicker('android');

  getDialogOptions()?.onValueChange?.(EVENT, LOCAL_MIDNIGHT);

  expect(onChange).toHaveBeenCalledWith('1990-05-17');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes without a date when the Android dialog is cancelled', () => {
  const { onChange, onClose } = renderPicker('android');

  getDialogOptions()?.onDismiss?.();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not reopen the Android dialog on a re-render', () => {
  const props = renderPicker('android');

  screen.rerender(<DatePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
