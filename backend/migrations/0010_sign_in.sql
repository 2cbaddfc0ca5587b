-- A request that waits for its mailed code.
CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  purpose text NOT NULL,
  email text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- Null when the mail held no code; the request then fails just as a wrong guess does.
  code_hash text,
  newcomer jsonb,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON challenges (email);
CREATE INDEX ON challenges (user_id);

CREATE TABLE identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON identities (user_id);

-- A social sign-in between leaving for the provider and coming back. Its id is the OAuth state.
CREATE TABLE social_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id text NOT NULL,
  nonce uuid NOT NULL DEFAULT gen_random_uuid(),
  code_challenge text NOT NULL,
  return_url text NOT NULL,
  display_name text,
  expires_at timestamptz NOT NULL
);
