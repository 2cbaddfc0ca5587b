-- A row outlives its account, blanked, because house history points at it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text NOT NULL,
  email text UNIQUE CHECK (email = lower(email)),
  password_hash text,
  avatar_photo_id uuid,
  notify_prefs jsonb DEFAULT '{"chore":true,"todo":true,"bill":true,"chat":true,"expense":true}',
  email_reminders boolean NOT NULL DEFAULT false,
  language text NOT NULL DEFAULT 'en',
  is_editor boolean NOT NULL DEFAULT false,
  name_only boolean NOT NULL DEFAULT false,
  iban text,
  account_holder text,
  payment_note text,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);
