import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServerNow } from '../../../hooks/useServerNow';
import { useServices } from '../../../services';
import { toCalendarDate } from '../../../utils/dates';
import { PickerField } from '../../common';
import { MINIMUM_AGE, subtractYears } from '../eligibility';

const PICKER_START_AGE = 30;
const MAXIMUM_AGE = 120;

/** The form field `dateOfBirth`. It holds a calendar date, which no time zone can shift. */
export function DateOfBirthField() {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const format = useFormat();
  const language = useLanguage();
  const getServerNow = useServerNow();
  const today = toCalendarDate(getServerNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('onboarding.fields.dateOfBirth');

  function validateAge(date: string | undefined) {
    if (!date) {
      return t('common.validation.required');
    }
    return date > subtractYears(today, MINIMUM_AGE)
      ? t('errors.under_minimum_age')
      : undefined;
  }

  const { input, meta } = useField<string>('dateOfBirth', {
    validate: validateAge,
  });
  const validationError = meta.touched || input.value ? meta.error : undefined;
  const submitError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        valueText={input.value ? format.date(input.value) : undefined}
        placeholder={t('onboarding.fields.dateOfBirthPlaceholder')}
        error={validationError ?? submitError}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DatePicker
          value={input.value || subtractYears(today, PICKER_START_AGE)}
          minimumDate={subtractYears(today, MAXIMUM_AGE)}
          maximumDate={today}
          language={language}
          accessibilityLabel={label}
          onChange={input.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
