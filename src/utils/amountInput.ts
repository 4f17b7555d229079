import type { Language } from '../locales/language';
import { DEFAULT_EXPONENT, formatDecimal } from './money';
import { removeSpacing } from './text';

const MAX_INTEGER_DIGITS = 9;
const MAX_KEYPAD_INTEGER_DIGITS = 6;

export type AmountInputError =
  | 'empty'
  | 'negative'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'too_large'
  | 'invalid';

export type AmountInputResult =
  | { amountMinor: number; error?: undefined }
  | { amountMinor?: undefined; error: AmountInputError };

/** `1,234` is a thousand in English and a fraction in French. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** With both separators present, as in `1,234.50` or `1.234,50`, the last one is the decimal separator. */
function removeGroupSeparators(text: string): string {
  if (/^\d{1,3}(,\d{3})+\.\d*$/.test(text)) {
    return text.replace(/,/g, '');
  }
  if (/^\d{1,3}(\.\d{3})+,\d*$/.test(text)) {
    return text.replace(/\./g, '');
  }
  return text;
}

/** Parses a typed or pasted amount, with either decimal separator, into minor units. */
export function parseAmountInput(
  input: string,
  exponent = DEFAULT_EXPONENT
): AmountInputResult {
  const text = removeSpacing(input).replace(/^[€£]|[€£]$/, '');
  if (text === '') {
    return { error: 'empty' };
  }
  if (/^[-\u2212]/.test(text)) {
    return { error: 'negative' };
  }
  if (AMBIGUOUS_AMOUNT.test(text)) {
    return { error: 'ambiguous' };
  }
  const match = /^(\d*)[.,]?(\d*)$/.exec(removeGroupSeparators(text));
  const [, integer = '', fraction = ''] = match ?? [];
  if (integer === '' && fraction === '') {
    return { error: 'invalid' };
  }
  if (fraction.length > exponent) {
    return { error: 'too_many_decimals' };
  }
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { error: 'too_large' };
  }
  return { amountMinor: Number(integer + fraction.padEnd(exponent, '0')) };
}

/** Returns the text that prefills an amount field: `12.50`, or `12` for a whole amount. */
export function formatAmountInput(
  amountMinor: number,
  language: Language
): string {
  const digits = String(amountMinor).padStart(DEFAULT_EXPONENT + 1, '0');
  const decimalText = `${digits.slice(0, -DEFAULT_EXPONENT)}.${digits.slice(-DEFAULT_EXPONENT)}`;
  return formatDecimal(decimalText.replace(/\.0+$/, ''), language);
}

/** Appends a keypad `key` (a digit or `.`) to `text`, unless the result would not be an amount. */
export function appendAmountKey(text: string, key: string): string {
  const [integer = '', fraction] = text.split('.');
  if (fraction !== undefined) {
    return key === '.' || fraction.length >= DEFAULT_EXPONENT
      ? text
      : text + key;
  }
  if (key === '.') {
    return `${integer || '0'}.`;
  }
  if (integer === '0') {
    return key;
  }
  return integer.length >= MAX_KEYPAD_INTEGER_DIGITS ? text : text + key;
}
