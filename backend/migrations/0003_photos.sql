-- An avatar has no house.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  house_id uuid REFERENCES houses ON DELETE CASCADE,
  uploaded_by uuid NOT NULL REFERENCES users,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (house_id, id)
);

ALTER TABLE users ADD FOREIGN KEY (avatar_photo_id) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX ON users (avatar_photo_id) WHERE avatar_photo_id IS NOT NULL;
