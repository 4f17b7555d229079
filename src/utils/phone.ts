import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import { removeSpacing } from './text';

/** Returns the E.164 form of a national or international number, or undefined when it is not valid. */
export function normalizePhone(
  text: string,
  country?: string
): string | undefined {
  const phone = parsePhoneNumberFromString(removeSpacing(text), {
    defaultCountry:
      country && isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

/** Groups an E.164 number for display: `+33 6 12 34 56 78`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Returns the calling code of `country` with its plus sign: `+33`. */
export function getCallingCode(country: string): string | undefined {
  return isSupportedCountry(country)
    ? `+${getCountryCallingCode(country)}`
    : undefined;
}
