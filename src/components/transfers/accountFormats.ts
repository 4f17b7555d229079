import type { Schema } from '../../api/types';

export interface AccountField {
  name: 'iban' | 'bic' | 'sortCode' | 'bankCode' | 'accountNumber';
  /** The key under `transfers.fields`. */
  label:
    | 'iban'
    | 'bic'
    | 'optionalBic'
    | 'sortCode'
    | 'routingNumber'
    | 'transitNumber'
    | 'bsb'
    | 'ifsc'
    | 'clabe'
    | 'accountNumber';
  isNumeric?: boolean;
  isOptional?: boolean;
}

const ACCOUNT_NUMBER: AccountField = {
  name: 'accountNumber',
  label: 'accountNumber',
  isNumeric: true,
};

/** The inputs of each account format. The server validates and normalizes their values. */
export const ACCOUNT_FIELDS: Record<Schema<'AccountFormat'>, AccountField[]> = {
  iban: [
    { name: 'iban', label: 'iban' },
    { name: 'bic', label: 'optionalBic', isOptional: true },
  ],
  sort_code: [
    { name: 'sortCode', label: 'sortCode', isNumeric: true },
    ACCOUNT_NUMBER,
  ],
  routing_number: [
    { name: 'bankCode', label: 'routingNumber', isNumeric: true },
    ACCOUNT_NUMBER,
  ],
  transit_number: [
    { name: 'bankCode', label: 'transitNumber', isNumeric: true },
    ACCOUNT_NUMBER,
  ],
  bsb: [{ name: 'bankCode', label: 'bsb', isNumeric: true }, ACCOUNT_NUMBER],
  ifsc: [{ name: 'bankCode', label: 'ifsc' }, ACCOUNT_NUMBER],
  clabe: [{ ...ACCOUNT_NUMBER, label: 'clabe' }],
  bic: [
    { name: 'bic', label: 'bic' },
    { ...ACCOUNT_NUMBER, isNumeric: false },
  ],
};

export interface AccountLocation {
  accountFormat: Schema<'AccountFormat'>;
  /** Undefined when the IBAN supplies it. */
  country?: string;
}

/** Where a Bank transfer in each currency can go. */
export const BANK_LOCATIONS: Record<Schema<'Currency'>, AccountLocation> = {
  EUR: { accountFormat: 'iban' },
  GBP: { accountFormat: 'sort_code', country: 'GB' },
};
