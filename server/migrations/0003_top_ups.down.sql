DROP TABLE bank_credits, top_ups;
