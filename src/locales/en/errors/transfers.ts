export const transfersErrors = {};
