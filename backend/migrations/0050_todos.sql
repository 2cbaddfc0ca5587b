CREATE TABLE todos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL,
  text text NOT NULL,
  assignee_id uuid,
  due_date date,
  done_by uuid,
  done_at timestamptz,
  created_by uuid NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  CHECK ((done_by IS NULL) = (done_at IS NULL)),
  UNIQUE (house_id, created_by, client_id),
  FOREIGN KEY (house_id, assignee_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, done_by) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON todos (house_id, done_at DESC, position DESC) WHERE NOT deleted;

-- The checks and unchecks that have been applied, so that a repeat is ignored.
CREATE TABLE todo_ticks (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (house_id, user_id, client_id),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);
