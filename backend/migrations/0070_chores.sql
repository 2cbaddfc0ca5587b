CREATE TABLE chores (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  client_id uuid NOT NULL,
  created_by uuid NOT NULL,
  name text NOT NULL,
  description text,
  frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'biweekly', 'monthly')),
  start_date date NOT NULL,
  anchor_day smallint NOT NULL CHECK (anchor_day BETWEEN 1 AND 31),
  next_due date NOT NULL,
  -- Where the wheel points before members who are away are passed over.
  current_index smallint NOT NULL,
  handed_to uuid,
  active boolean NOT NULL,
  -- When the sweep next has something to send; null once it has sent everything.
  remind_at timestamptz CHECK (remind_at IS NULL OR NOT deleted),
  version integer NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  UNIQUE (house_id, created_by, client_id),
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, handed_to) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON chores (remind_at) WHERE remind_at IS NOT NULL;

CREATE TABLE chore_seats (
  chore_id uuid NOT NULL REFERENCES chores ON DELETE CASCADE,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  position smallint NOT NULL,
  skipped boolean NOT NULL,
  PRIMARY KEY (chore_id, user_id),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON chore_seats (house_id);

CREATE TABLE chore_completions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  chore_id uuid NOT NULL REFERENCES chores ON DELETE CASCADE,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  -- Whose seat the wheel pointed at and who had to do the turn, which an undo puts back.
  seat_user_id uuid,
  assignee_id uuid,
  due_date date NOT NULL,
  done_at timestamptz NOT NULL,
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, seat_user_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, assignee_id) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON chore_completions (chore_id, seq);
CREATE INDEX ON chore_completions (house_id, seq);

CREATE TABLE absences (
  id uuid PRIMARY KEY,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  client_id uuid NOT NULL,
  created_by uuid NOT NULL,
  user_id uuid NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL CHECK (last_day >= first_day),
  deleted boolean NOT NULL DEFAULT false,
  UNIQUE (house_id, created_by, client_id),
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON absences (house_id, last_day) WHERE NOT deleted;
