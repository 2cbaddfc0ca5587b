CREATE TABLE bills (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  -- A bill comes either from a form or from paying the one before it, which has one successor ever.
  client_id uuid,
  previous_id uuid UNIQUE REFERENCES bills,
  created_by uuid NOT NULL,
  name text NOT NULL,
  planned_minor bigint NOT NULL CHECK (planned_minor > 0),
  due_date date NOT NULL,
  anchor_day smallint NOT NULL CHECK (anchor_day BETWEEN 1 AND 31),
  recurrence text NOT NULL CHECK (recurrence IN ('none', 'monthly', 'bimonthly', 'quarterly')),
  remind_days_before smallint NOT NULL CHECK (remind_days_before BETWEEN 0 AND 7),
  category text NOT NULL,
  -- Null splits equally among whoever lives in the house by then.
  split_mode text CHECK (split_mode IN ('equal', 'exact', 'shares')),
  photo_id uuid,
  paid_by uuid,
  paid_at timestamptz,
  paid_minor bigint CHECK (paid_minor > 0),
  -- Someone has edited or deleted it, so undoing the payment before it leaves it alone.
  touched boolean NOT NULL DEFAULT false,
  -- When the sweep next has something to send; null once it has sent everything.
  remind_at timestamptz CHECK (remind_at IS NULL OR NOT deleted),
  version integer NOT NULL DEFAULT 1,
  deleted boolean NOT NULL DEFAULT false,
  CHECK (num_nulls(paid_by, paid_at, paid_minor) IN (0, 3)),
  UNIQUE (house_id, created_by, client_id),
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, paid_by) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, photo_id) REFERENCES photos (house_id, id)
);
CREATE INDEX ON bills (house_id) WHERE paid_at IS NULL AND NOT deleted;
CREATE INDEX ON bills (house_id, paid_at, seq) WHERE paid_at IS NOT NULL;
CREATE INDEX ON bills (remind_at) WHERE remind_at IS NOT NULL;
CREATE INDEX ON bills (photo_id) WHERE photo_id IS NOT NULL;

-- One row for everyone who lived in the house when the split was set, also those it leaves out.
-- That is how a newcomer is told apart from someone who was left out on purpose.
CREATE TABLE bill_shares (
  bill_id uuid NOT NULL REFERENCES bills ON DELETE CASCADE,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  included boolean NOT NULL,
  share_minor bigint NOT NULL,
  weight integer NOT NULL,
  PRIMARY KEY (bill_id, user_id),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON bill_shares (house_id);

ALTER TABLE expenses ADD FOREIGN KEY (bill_id) REFERENCES bills;
