CREATE TABLE coach_messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('user', 'trainer')),
  persona text NOT NULL CHECK (persona IN ('supportive', 'tough', 'science', 'friendly')),
  text text NOT NULL,
  proposal json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, seq)
);

-- What the coach keeps of a user's older history. An absent row is worked out again.
CREATE TABLE coach_cache (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  kept json NOT NULL
);
