-- People are stored as ids, so a deleted account's name goes from other inboxes too.
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  category text NOT NULL,
  cause_key text NOT NULL,
  actor_id uuid,
  subject_type text NOT NULL,
  subject_id uuid,
  params jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (house_id, user_id, cause_key),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, id DESC);
