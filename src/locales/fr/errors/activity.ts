import type { activityErrors as english } from '../../en/errors/activity';

export const activityErrors: typeof english = {};
