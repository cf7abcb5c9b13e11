-- What the store last said about each paid purchase. The key binds a purchase to one account.
-- Instants are milliseconds since 1970.
CREATE TABLE purchases (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subscription jsonb NOT NULL,
  checked_at bigint NOT NULL,
  recheck_at bigint
);
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_by_recheck ON purchases (recheck_at) WHERE recheck_at IS NOT NULL;
