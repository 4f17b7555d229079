-- The newest day of the last fetch, in units of quote per euro. Empty after a failed fetch.
CREATE TABLE fx_rates (
    quote text PRIMARY KEY,
    rate  numeric NOT NULL CHECK (rate > 0),
    date  date NOT NULL
);
