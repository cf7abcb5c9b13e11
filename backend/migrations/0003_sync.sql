-- A push locks its account's row, so versions commit in order and no cursor can skip one.
CREATE TABLE sync_accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL DEFAULT 0,
  latest_stamp bigint NOT NULL DEFAULT 0,
  last_message_at bigint,
  awaits_reply boolean NOT NULL DEFAULT false
);

CREATE INDEX sync_accounts_threads ON sync_accounts (awaits_reply, last_message_at)
  WHERE last_message_at IS NOT NULL;

-- The body is the record as it goes over the wire. It is text, because jsonb refuses the NUL and
-- the half surrogate that a pasted note can hold.
CREATE TABLE sync_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  scope text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (user_id, key),
  UNIQUE (user_id, version)
);

CREATE INDEX sync_records_scope ON sync_records (user_id, scope);
