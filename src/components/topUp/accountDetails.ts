import type { Schema } from '../../api/types';
import { formatIban, formatSortCode } from '../../utils/iban';

const MAX_SEPA_NAME_LENGTH = 70;

export interface AccountDetail {
  name: 'holder' | 'iban' | 'bic' | 'sortCode' | 'accountNumber';
  value: string;
  /** The form that another bank's field accepts. */
  copyValue: string;
}

/** Lists what a payer needs. An account has either an IBAN and BIC, or a sort code and account number. */
export function listAccountDetails({
  holderName,
  iban = '',
  bic = '',
  sortCode = '',
  accountNumber = '',
}: Schema<'Account'>): AccountDetail[] {
  const details: AccountDetail[] = [
    { name: 'holder', value: holderName, copyValue: holderName },
    { name: 'iban', value: formatIban(iban), copyValue: iban },
    { name: 'bic', value: bic, copyValue: bic },
    { name: 'sortCode', value: formatSortCode(sortCode), copyValue: sortCode },
    { name: 'accountNumber', value: accountNumber, copyValue: accountNumber },
  ];
  return details.filter(({ value }) => value !== '');
}

/**
 * Builds the text of a SEPA credit transfer QR code (EPC069-12, version 002, UTF-8).
 * The amount is left to the payer. Fields are lines, so the name must stay on one.
 */
export function buildSepaQrPayload(
  holderName: string,
  iban: string,
  bic = ''
): string {
  const name = Array.from(holderName.replace(/\s+/g, ' '))
    .slice(0, MAX_SEPA_NAME_LENGTH)
    .join('');
  return ['BCD', '002', '1', 'SCT', bic, name, iban].join('\n');
}
