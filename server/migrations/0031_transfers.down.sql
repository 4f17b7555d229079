DROP TABLE transfers;
DROP TABLE quotes;
DROP TABLE beneficiaries;
