import { validateIBAN, ValidationErrorsIBAN } from 'ibantools';

import { groupCharacters, removeSpacing } from './text';

export type IbanError =
  'iban_characters' | 'iban_country' | 'iban_length' | 'iban_checksum';

export type IbanResult =
  { iban: string; error?: undefined } | { iban?: undefined; error: IbanError };

/** Parses a typed or pasted IBAN into its electronic form. Only spacing and hyphens are dropped. */
export function parseIban(text: string): IbanResult {
  const compactText = removeSpacing(text).replace(/-/g, '');
  if (/[^a-zA-Z0-9]/.test(compactText)) {
    return { error: 'iban_characters' };
  }
  const iban = compactText.toUpperCase();
  const { valid, errorCodes } = validateIBAN(iban);
  if (valid) {
    return { iban };
  }
  if (iban === '' || errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) {
    return { error: 'iban_country' };
  }
  if (errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)) {
    return { error: 'iban_length' };
  }
  return { error: 'iban_checksum' };
}

export function formatIban(iban: string): string {
  return groupCharacters(iban, 4);
}

/** Formats six digits as `04-00-04`. */
export function formatSortCode(sortCode: string): string {
  return groupCharacters(sortCode, 2, '-');
}
