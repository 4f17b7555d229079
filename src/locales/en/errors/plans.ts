export const plansErrors = {};
