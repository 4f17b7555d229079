DROP TABLE usage_counters;
DROP TABLE store_purchases;
DROP TABLE subscriptions;
