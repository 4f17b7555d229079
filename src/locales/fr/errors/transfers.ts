import type { transfersErrors as english } from '../../en/errors/transfers';

export const transfersErrors: typeof english = {};
