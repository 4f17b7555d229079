DROP TABLE card_challenges, card_refunds, card_authorizations, cards;
