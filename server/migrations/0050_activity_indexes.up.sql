-- Both extensions are trusted, so the database owner can create them.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- An insert only appends to the pending list, which one insert merges when it is full. The list is
-- smaller than the default 4 MB to keep that merge short, and because every search reads it.
CREATE INDEX transactions_search ON transactions
    USING gin (account_id, search_text gin_trgm_ops, (abs(amount_minor) / 100))
    WITH (gin_pending_list_limit = 512);

CREATE INDEX transactions_with_symbols ON transactions (account_id) WHERE search_text ~ '[^a-z0-9 ]';
CREATE INDEX transactions_by_category ON transactions (account_id, category, created_at, id);
CREATE INDEX transactions_credits ON transactions (account_id, created_at, id) WHERE amount_minor > 0;
CREATE INDEX transactions_fees ON transactions (account_id, created_at, id) WHERE category = 'fees' OR fee_minor <> 0;
