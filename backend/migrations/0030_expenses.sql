CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  -- The order of entry, which sorts the expenses of one day.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  client_id uuid,
  title text NOT NULL,
  -- The title without case and accents.
  search_text text NOT NULL,
  -- A refund's amount and shares are positive too, and count negated.
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  refund boolean NOT NULL,
  payer_id uuid NOT NULL,
  date date NOT NULL,
  category text NOT NULL
    CHECK (category IN ('groceries', 'utilities', 'rent', 'household', 'fun', 'other')),
  split_mode text NOT NULL CHECK (split_mode IN ('equal', 'exact', 'shares')),
  photo_id uuid,
  bill_id uuid,
  import_id uuid,
  deleted boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  FOREIGN KEY (house_id, payer_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, photo_id) REFERENCES photos (house_id, id)
);
CREATE INDEX ON expenses (house_id, date, seq);
CREATE UNIQUE INDEX ON expenses (client_id, house_id, created_by) WHERE client_id IS NOT NULL;
CREATE INDEX ON expenses (house_id, created_by, seq) WHERE client_id IS NOT NULL;
CREATE UNIQUE INDEX one_live_expense_per_bill ON expenses (bill_id)
  WHERE bill_id IS NOT NULL AND NOT deleted;
CREATE INDEX ON expenses (bill_id) WHERE bill_id IS NOT NULL;
CREATE INDEX ON expenses (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX ON expenses (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE expense_shares (
  expense_id uuid NOT NULL REFERENCES expenses ON DELETE CASCADE,
  -- Membership order within the expense, so that reading shares needs no join and no sort.
  place smallint NOT NULL,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  user_id uuid NOT NULL,
  share_minor bigint NOT NULL CHECK (share_minor >= 0),
  weight integer,
  PRIMARY KEY (expense_id, place),
  UNIQUE (house_id, user_id, expense_id),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);

-- Both totals are kept current by every write, less refunds, so statistics never scan history.
CREATE TABLE monthly_category_totals (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  month date NOT NULL,
  category text NOT NULL,
  total_minor bigint NOT NULL,
  PRIMARY KEY (house_id, month, category)
) WITH (fillfactor = 70);

CREATE TABLE monthly_member_totals (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  month date NOT NULL,
  user_id uuid NOT NULL,
  share_minor bigint NOT NULL,
  PRIMARY KEY (house_id, month, user_id),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
) WITH (fillfactor = 70);
