import type { Schema } from '../../api/types';
import type { useFormat } from '../../hooks/useFormat';

const MIN_RATE_DECIMALS = 4;

/** Formats a rate as `1 EUR = 1.0800 USD`. */
export function formatRate(
  price: Pick<Schema<'Quote'>, 'rate' | 'sendCurrency' | 'receiveCurrency'>,
  format: ReturnType<typeof useFormat>
): string {
  const [whole, fraction = ''] = price.rate.split('.');
  const rate = `${whole}.${fraction.padEnd(MIN_RATE_DECIMALS, '0')}`;
  return `1 ${price.sendCurrency} = ${format.decimal(rate)} ${price.receiveCurrency}`;
}
