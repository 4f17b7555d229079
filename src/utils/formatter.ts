import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import type { Language } from '../locales/language';
import { getCountryName } from './countries';
import { type DateInput, formatDate, parseDate } from './dates';
import { formatDecimal, formatMoney, type MoneyOptions } from './money';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Binds every display format to `language`, and relative dates to `todayMs`. The examples are English. */
export function createFormatter(
  language: Language,
  t: TFunction,
  todayMs: number
) {
  const formatPattern = (input: DateInput, pattern: string) =>
    formatDate(input, pattern, language);
  const formatTime = (input: DateInput) => formatPattern(input, 'HH:mm');
  const formatAddingYear = (input: DateInput, pattern: string) =>
    formatPattern(
      input,
      isSameYear(parseDate(input), todayMs) ? pattern : `${pattern} yyyy`
    );
  const formatShortDate = (input: DateInput) =>
    formatAddingYear(input, 'd MMM');
  const formatWeekday = (input: DateInput) =>
    capitalizeText(formatAddingYear(input, 'EEEE d MMMM'));
  const countDaysAgo = (input: DateInput) =>
    differenceInCalendarDays(todayMs, parseDate(input));
  const getRelativeDay = (input: DateInput) =>
    [t('common.today'), t('common.yesterday')][countDaysAgo(input)];
  const formatShortDay = (input: DateInput) =>
    getRelativeDay(input) ?? formatShortDate(input);
  const formatDayTime = (input: DateInput) =>
    `${formatShortDay(input)}, ${formatTime(input)}`;

  return {
    /** €1,284.50 */
    money: (amountMinor: number, currency: string, options?: MoneyOptions) =>
      formatMoney(amountMinor, currency, language, options),
    /** 1.0800 */
    decimal: (decimalText: string) => formatDecimal(decimalText, language),
    country: (code: string) => getCountryName(code, language),
    /** 10 January 2027 */
    date: (input: DateInput) => formatPattern(input, 'd MMMM yyyy'),
    /** 10 Jan, with the year when it is not the current one. */
    shortDate: formatShortDate,
    /** 12:42 */
    time: formatTime,
    /** Sunday 10 January, 12:42 */
    dateTime: (input: DateInput) =>
      `${formatWeekday(input)}, ${formatTime(input)}`,
    /** Today, Yesterday or Friday 8 January */
    day: (input: DateInput) => getRelativeDay(input) ?? formatWeekday(input),
    /** Today, 14:32 */
    dayTime: formatDayTime,
    /** 12:42 for today; otherwise Yesterday or 8 Jan */
    timeOrDay: (input: DateInput) =>
      countDaysAgo(input) === 0 ? formatTime(input) : formatShortDay(input),
    /** 12:42 for today; otherwise 8 Jan, 12:42 */
    timeOrDayTime: (input: DateInput) =>
      countDaysAgo(input) === 0 ? formatTime(input) : formatDayTime(input),
    /** January, in lower case where the language writes it so inside a sentence. */
    month: (input: DateInput) => formatPattern(input, 'LLLL'),
    /** January 2027, capitalized for use as a heading. */
    monthYear: (input: DateInput) =>
      capitalizeText(formatPattern(input, 'LLLL yyyy')),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
