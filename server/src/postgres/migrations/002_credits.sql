CREATE TABLE credit_ledger (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  delta integer NOT NULL CHECK (delta <> 0),
  -- The sum of the user's deltas up to this one, so that reading it costs the same after years.
  balance integer NOT NULL CHECK (balance >= 0),
  reason text NOT NULL CHECK (
    reason IN (
      'signupGift', 'purchase', 'grant', 'refund', 'coach', 'voiceWorkout', 'voiceMeal', 'photoScan'
    )
  ),
  ref_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  -- One gift an account, one entry a purchase, and one debit and one refund a request.
  UNIQUE (ref_id, reason, user_id)
);

CREATE TABLE ai_requests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  request_id text NOT NULL,
  reason text NOT NULL,
  cost integer NOT NULL CHECK (cost > 0),
  state text NOT NULL DEFAULT 'inFlight' CHECK (state IN ('inFlight', 'answered', 'refunded')),
  -- The answer or the failure that a repeat gets. Not jsonb, which refuses some text.
  outcome json CHECK ((outcome IS NULL) = (state = 'inFlight')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, request_id)
);
CREATE INDEX ai_requests_in_flight ON ai_requests (created_at) WHERE state = 'inFlight';
