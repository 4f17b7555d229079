import type { TFunction } from 'i18next';

import type { Schema } from '../../api/types';

/** Returns, for example, "Virtual •••• 4821". */
export function formatCardName(
  t: TFunction,
  { type, last4 }: Schema<'CardSummary'>
): string {
  const typeName = t(`cards.types.${type}`);
  return last4 ? `${typeName} •••• ${last4}` : typeName;
}
