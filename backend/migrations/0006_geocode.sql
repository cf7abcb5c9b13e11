-- Imports that began with Pro, which may finish without it.
CREATE TABLE geocode_jobs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  started_at timestamptz NOT NULL DEFAULT now(),
  rows_after_pro integer NOT NULL DEFAULT 0 CHECK (rows_after_pro >= 0),
  PRIMARY KEY (user_id, id)
);
