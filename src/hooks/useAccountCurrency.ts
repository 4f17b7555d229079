import type { Schema } from '../api/types';
import { useCurrentUser } from './useCurrentUser';

/** The member's screens mount only once the user is known, so the default is never shown. */
export function useAccountCurrency(): Schema<'Currency'> {
  return useCurrentUser().user?.currency ?? 'EUR';
}
