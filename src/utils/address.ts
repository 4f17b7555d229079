import type { Schema } from '../api/types';

export function formatAddress({
  line1,
  line2,
  postalCode,
  city,
}: Schema<'HomeAddress'>): string {
  return [line1, line2, `${postalCode} ${city}`].filter(Boolean).join('\n');
}
