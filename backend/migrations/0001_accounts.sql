CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
  pro_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- A code is asked for before any account exists, so it is filed under a digest of the address.
CREATE TABLE mailed_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient_hash text NOT NULL,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX mailed_codes_by_recipient ON mailed_codes (recipient_hash, id);

-- Unlogged, so that counting a search costs no disk flush. A database crash only resets the counts.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  used integer NOT NULL,
  resets_at timestamptz NOT NULL
);
