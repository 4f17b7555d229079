import type { Schema } from '../api/types';

const CITY_FIRST_COUNTRIES = ['GB', 'IE', 'MT'];

/** Orders the city and the postcode as `country` writes them. */
export function formatAddress(
  { line1, line2, postalCode, city }: Schema<'HomeAddress'>,
  country = ''
): string {
  const cityLine = CITY_FIRST_COUNTRIES.includes(country)
    ? `${city} ${postalCode}`
    : `${postalCode} ${city}`;
  return [line1, line2, cityLine].filter(Boolean).join('\n');
}
