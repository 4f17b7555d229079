import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { getCallingCode } from '../../utils/phone';
import { removeSpacing } from '../../utils/text';
import { AppText } from './AppText';
import { CountrySheet } from './CountryField';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

export interface PhoneFieldProps extends TextFieldProps {
  /** The country of a number that is typed without a calling code. */
  country: string;
  /** When set, the calling code opens a country picker. */
  onCountryChange?: (country: string) => void;
  countries?: readonly string[];
}

/** Keeps the text as typed, because a mask would alter a pasted number. `normalizePhone` parses it. */
export function PhoneField({
  country,
  onCountryChange,
  countries,
  ...fieldProps
}: PhoneFieldProps) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasTypedCallingCode = /^(\+|00)/.test(
    removeSpacing(fieldProps.value ?? '')
  );
  const callingCode = getCallingCode(country);

  const prefix = onCountryChange ? (
    <Touchable
      aria-label={`${t('common.callingCode')}, ${callingCode ?? ''}`}
      onPress={() => setIsPickerVisible(true)}
      style={styles.picker}
    >
      <AppText>{callingCode}</AppText>
      <Icon icon={ChevronDown} size={16} color="textMuted" />
    </Touchable>
  ) : (
    callingCode
  );

  return (
    <>
      <TextField
        keyboardType="phone-pad"
        autoComplete="tel"
        prefix={hasTypedCallingCode ? undefined : prefix}
        {...fieldProps}
      />
      {onCountryChange && (
        <CountrySheet
          visible={isPickerVisible}
          onClose={() => setIsPickerVisible(false)}
          title={t('common.callingCode')}
          value={country}
          countries={countries}
          showCallingCodes
          onSelect={onCountryChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.xs,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});
