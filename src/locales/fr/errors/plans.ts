import type { plansErrors as english } from '../../en/errors/plans';

export const plansErrors: typeof english = {};
