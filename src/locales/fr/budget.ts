import type { budget as english } from '../en/budget';

export const budget: typeof english = {};
