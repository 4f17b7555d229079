export const topUp = {};
