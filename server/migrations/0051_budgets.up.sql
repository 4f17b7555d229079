-- A row applies from start_month until the next row of its scope. amount_minor 0 removes the budget.
CREATE TABLE budget_limits (
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    scope        text NOT NULL,
    start_month  text NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
    PRIMARY KEY (account_id, scope, start_month)
);

-- The highest threshold that the member already knows about.
CREATE TABLE budget_alerts (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    month      text NOT NULL,
    scope      text NOT NULL,
    percent    integer NOT NULL,
    PRIMARY KEY (account_id, month, scope)
);
