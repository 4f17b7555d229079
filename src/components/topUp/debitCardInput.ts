import { formatWithMask, type Mask } from 'react-native-mask-input';

import { groupCharacters } from '../../utils/text';

const MAX_NUMBER_LENGTH = 19;
const MAX_CVV_LENGTH = 4;
const EXPIRY_MASK: Mask = [/\d/, /\d/, '/', /\d/, /\d/];

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function maskCardNumber(text: string): string {
  return groupCharacters(extractDigits(text).slice(0, MAX_NUMBER_LENGTH), 4);
}

/** A mask alone would turn a pasted `8/2029` into `82/02`, so the month and year become two digits first. */
export function maskExpiry(text: string): string {
  const normalizedText = text
    .replace(/\s/g, '')
    .replace(/^([2-9]|1(?=\D))/, '0$1')
    .replace(/^(\d\d)\D?20(\d\d)$/, '$1$2');
  return formatWithMask({
    text: extractDigits(normalizedText),
    mask: EXPIRY_MASK,
  }).masked;
}

export function maskCvv(text: string): string {
  return extractDigits(text).slice(0, MAX_CVV_LENGTH);
}

// These check only the format. The server checks the check digit and the date.

export function isCardNumberComplete(text: string): boolean {
  return /^\d{13,19}$/.test(extractDigits(text));
}

export function isExpiryComplete(text: string): boolean {
  return /^(0[1-9]|1[0-2])\/\d{2}$/.test(text);
}

export function isCvvComplete(text: string): boolean {
  return /^\d{3,4}$/.test(text);
}
