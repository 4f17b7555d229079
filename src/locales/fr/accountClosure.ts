import type { accountClosure as english } from '../en/accountClosure';

export const accountClosure: typeof english = {};
