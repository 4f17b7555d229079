import type { security as english } from '../en/security';

export const security: typeof english = {};
