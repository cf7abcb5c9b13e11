-- The addresses of each map folder in DATA_DIR. Rows never change: a new import is a new map.
CREATE TABLE maps (
  id text PRIMARY KEY,
  loaded boolean NOT NULL DEFAULT false
);

-- A street's houses are always read together, so they share its row.
CREATE TABLE streets (
  map_id text NOT NULL REFERENCES maps ON DELETE CASCADE,
  id integer NOT NULL,
  street json NOT NULL,
  houses json NOT NULL,
  PRIMARY KEY (map_id, id)
);
