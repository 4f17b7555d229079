export const clientErrors = {};
