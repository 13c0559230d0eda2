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

-- A cache: the records that held a personal record at `seq`. An absent row is worked out again.
CREATE TABLE record_holders (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  seq bigint NOT NULL,
  records json NOT NULL
);
