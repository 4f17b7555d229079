import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../locales/language';

const DATE_LOCALES = { en: enGB, fr };

/** An ISO 8601 instant, calendar date (`2027-01-10`) or month (`2027-01`), or epoch milliseconds. */
export type DateInput = string | number;

/** A calendar date or month becomes local midnight, so no time zone moves it to another day. */
export function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** Formats `input` in the device's time zone with a date-fns `pattern`. */
export function formatDate(
  input: DateInput,
  pattern: string,
  language: Language
): string {
  const date = parseDate(input);
  // French writes only the first day of a month as an ordinal: "1er mars".
  const isOrdinal = language === 'fr' && date.getDate() === 1;
  return format(date, isOrdinal ? pattern.replace(/\bd\b/, 'do') : pattern, {
    locale: DATE_LOCALES[language],
  });
}

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats a duration as `4:12`. */
export function formatCountdown(remainingSec: number): string {
  const totalSec = Math.max(0, Math.ceil(remainingSec));
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}
