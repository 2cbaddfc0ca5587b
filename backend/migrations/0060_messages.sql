-- A deleted message keeps its row, so that seq has no holes and its client id stays used.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid NOT NULL,
  client_id uuid NOT NULL,
  text text NOT NULL,
  photo_id uuid,
  sent_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  UNIQUE (house_id, seq),
  UNIQUE (house_id, sender_id, client_id),
  FOREIGN KEY (house_id, sender_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, photo_id) REFERENCES photos (house_id, id)
);
CREATE INDEX ON messages (photo_id) WHERE photo_id IS NOT NULL;
