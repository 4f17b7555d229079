import { groupCharacters } from './text';

export function formatIban(iban: string): string {
  return groupCharacters(iban, 4);
}

/** Formats six digits as `04-00-04`. */
export function formatSortCode(sortCode: string): string {
  return groupCharacters(sortCode, 2, '-');
}
