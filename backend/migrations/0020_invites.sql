-- So that a repeated request makes no second house or name-only member.
ALTER TABLE houses ADD client_id uuid;
CREATE INDEX ON houses (created_by);
ALTER TABLE memberships ADD client_id uuid;

CREATE TABLE personal_invites (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  code text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (house_id, user_id),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);
