import type { cardsErrors as english } from '../../en/errors/cards';

export const cardsErrors: typeof english = {};
