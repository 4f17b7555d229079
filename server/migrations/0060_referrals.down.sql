DROP TABLE rewarded_identities;
DROP TABLE referrals;
