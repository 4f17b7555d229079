DROP TABLE merchant_categories, spending_totals, postings, transactions, accounts;
