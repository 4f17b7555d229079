export const activityErrors = {};
