// These rules give an answer before a long form is filled in. The server enforces them.

export const MINIMUM_AGE = 18;

const EEA_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' '
  );

/** Territories with a country code of their own, and the EEA country that issues their documents. */
const TERRITORY_COUNTRIES: Record<string, string> = {
  AX: 'FI',
  GF: 'FR',
  GP: 'FR',
  MF: 'FR',
  MQ: 'FR',
  RE: 'FR',
  YT: 'FR',
};

export function getIssuingCountry(country: string): string {
  return TERRITORY_COUNTRIES[country] ?? country;
}

export function isEligibleCountry(country: string): boolean {
  return country === 'GB' || EEA_COUNTRIES.includes(getIssuingCountry(country));
}

/** Moves the calendar date `date` (YYYY-MM-DD) back by `yearCount` years. 29 February becomes the 28th. */
export function subtractYears(date: string, yearCount: number): string {
  const year = Number(date.slice(0, 4)) - yearCount;
  return `${year}${date.slice(4).replace('-02-29', '-02-28')}`;
}
