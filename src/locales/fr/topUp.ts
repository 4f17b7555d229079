import type { topUp as english } from '../en/topUp';

export const topUp: typeof english = {};
