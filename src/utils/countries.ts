// Hermes has no Intl.DisplayNames, so the Unicode CLDR names ship as data.
import englishNames from '../locales/en/countries.json';
import frenchNames from '../locales/fr/countries.json';
import type { Language } from '../locales/language';
import { foldText } from './text';

const COUNTRY_NAMES: Record<Language, Record<string, string>> = {
  en: englishNames,
  fr: frenchNames satisfies typeof englishNames,
};

/** ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES: readonly string[] = Object.keys(englishNames);

export function getCountryName(code: string, language: Language): string {
  return COUNTRY_NAMES[language][code] ?? code;
}

/** Returns `codes` in the alphabetical order of their names in `language`. */
export function sortCountries(
  codes: readonly string[],
  language: Language
): string[] {
  return codes
    .map((code) => ({
      code,
      sortKey: foldText(getCountryName(code, language)),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ code }) => code);
}
