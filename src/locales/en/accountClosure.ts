export const accountClosure = {};
