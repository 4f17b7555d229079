import type { Schema } from '../../api/types';
import { toCalendarDate } from '../../utils/dates';

type Transaction = Schema<'Transaction'>;

export interface TransactionListItem {
  transaction: Transaction;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where each day starts and ends, in the phone's time zone. */
export function buildListItems(
  transactions: readonly Transaction[]
): TransactionListItem[] {
  const days = transactions.map(({ createdAt }) =>
    toCalendarDate(new Date(createdAt))
  );
  return transactions.map((transaction, index) => ({
    transaction,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
