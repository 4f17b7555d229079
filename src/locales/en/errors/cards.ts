export const cardsErrors = {};
