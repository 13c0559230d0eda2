-- Every kind of synced record. The body has passed recordSchema, and the rest is read from it.
CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  seq bigint NOT NULL,
  -- Compared as text, exactly as the phone compares it.
  updated_at text COLLATE "C" NOT NULL,
  local_day date,
  body jsonb NOT NULL,
  bytes integer GENERATED ALWAYS AS (octet_length(body::text)) STORED,
  PRIMARY KEY (user_id, type, id)
);
CREATE UNIQUE INDEX records_by_seq ON records (user_id, seq);
CREATE INDEX records_by_day ON records (user_id, local_day);
