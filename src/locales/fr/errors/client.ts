import type { clientErrors as english } from '../../en/errors/client';

export const clientErrors: typeof english = {};
