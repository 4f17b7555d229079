import type { transaction as english } from '../en/transaction';

export const transaction: typeof english = {};
