-- Socket events too large for NOTIFY pass between instances through here, for a few seconds.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

-- A token ends with its session, so a signed-out device gets no push.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

CREATE INDEX ON notifications (user_id, house_id, category, id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (house_id, user_id, id) WHERE subject_type = 'chat';
