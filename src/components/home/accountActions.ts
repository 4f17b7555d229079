import type { Schema } from '../../api/types';

export function canSend({ status }: Schema<'Account'>): boolean {
  return status === 'active';
}

/** A frozen account still receives money. A closing one can only repay what it owes. */
export function canTopUp({ status, owedMinor }: Schema<'Account'>): boolean {
  return status === 'active' || status === 'frozen' || owedMinor > 0;
}
