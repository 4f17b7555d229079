import type { identityErrors as english } from '../../en/errors/identity';

export const identityErrors: typeof english = {};
