import type { Language } from '../locales/language';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

export const DEFAULT_EXPONENT = 2;

export const SEPARATORS: Record<Language, { group: string; decimal: string }> =
  {
    en: { group: ',', decimal: '.' },
    fr: { group: NO_BREAK_SPACE, decimal: ',' },
  };

/** Every other currency is shown by its ISO 4217 code, which cannot be mistaken. */
const CURRENCY_SYMBOLS: Record<string, string> = {
  EUR: '€',
  GBP: '£',
  USD: '$',
  JPY: '¥',
};

export interface MoneyOptions {
  /** The ISO 4217 exponent of the currency, as the server reports it. */
  exponent?: number;
  showPlus?: boolean;
  /** Shows `€10` instead of `€10.00`. */
  trimZeroFraction?: boolean;
}

export interface MoneyParts {
  /** The sign, and the currency in a language that puts it first. */
  prefix: string;
  integer: string;
  /** Includes the decimal separator. Empty when there are no decimals. */
  fraction: string;
  suffix: string;
}

function getSign(amountMinor: number, showPlus: boolean): string {
  if (amountMinor < 0) {
    return MINUS_SIGN;
  }
  return showPlus && amountMinor > 0 ? '+' : '';
}

/** Works on the digits of the integer, so the result is exact and equal on every JavaScript engine. */
export function formatMoneyParts(
  amountMinor: number,
  currency: string,
  language: Language,
  {
    exponent = DEFAULT_EXPONENT,
    showPlus = false,
    trimZeroFraction = false,
  }: MoneyOptions = {}
): MoneyParts {
  const { group, decimal } = SEPARATORS[language];
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const integerLength = digits.length - exponent;
  const integer = digits
    .slice(0, integerLength)
    .replace(/\B(?=(\d{3})+$)/g, group);
  const fractionDigits = digits.slice(integerLength);
  const hasFraction =
    exponent > 0 && !(trimZeroFraction && Number(fractionDigits) === 0);
  const fraction = hasFraction ? decimal + fractionDigits : '';
  const sign = getSign(amountMinor, showPlus);
  const symbol = CURRENCY_SYMBOLS[currency];

  if (language === 'fr') {
    return {
      prefix: sign,
      integer,
      fraction,
      suffix: NO_BREAK_SPACE + (symbol ?? currency),
    };
  }
  return {
    prefix: sign + (symbol ?? currency + NO_BREAK_SPACE),
    integer,
    fraction,
    suffix: '',
  };
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  language: Language,
  options?: MoneyOptions
): string {
  const { prefix, integer, fraction, suffix } = formatMoneyParts(
    amountMinor,
    currency,
    language,
    options
  );
  return prefix + integer + fraction + suffix;
}

/** Localizes the separator of a decimal string such as the exchange rate `1.0800`. */
export function formatDecimal(decimalText: string, language: Language): string {
  return decimalText.replace('.', SEPARATORS[language].decimal);
}
