import type { Schema } from '../../api/types';
import { formatPhone } from '../../utils/phone';

/** A phone top-up is known by its number; `payee.name` is only the operator. */
export function getPayeeLabel(payee: Schema<'Payee'>): string {
  return payee.phoneNumber ? formatPhone(payee.phoneNumber) : payee.name;
}

/** Returns undefined when the payee's member or beneficiary is deleted. */
export function getPayeeKey(payee: Schema<'Payee'>): string | undefined {
  return payee.recipientUserId ?? payee.beneficiary?.id ?? payee.phoneNumber;
}

export function createBankPayee(
  beneficiary: Schema<'Beneficiary'>,
  currency: Schema<'Currency'>
): Schema<'Payee'> {
  return {
    type: 'bank',
    name: beneficiary.name,
    receiveCurrency: currency,
    beneficiary,
  };
}
