CREATE TABLE settlements (
  id uuid PRIMARY KEY,
  -- Shared with expenses, so that one order covers the whole ledger.
  seq bigint NOT NULL DEFAULT nextval('expenses_seq_seq'),
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  client_id uuid,
  from_user_id uuid NOT NULL,
  to_user_id uuid NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  date date NOT NULL,
  forgiven boolean NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (house_id, from_user_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, to_user_id) REFERENCES memberships ON UPDATE CASCADE,
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON settlements (house_id, date, seq);
CREATE INDEX ON settlements (house_id, created_at) WHERE client_id IS NOT NULL;
CREATE UNIQUE INDEX ON settlements (client_id, house_id, created_by) WHERE client_id IS NOT NULL;

-- Callers leave out deleted lines: a WHERE in here would stop the two indexes from being merged.
CREATE VIEW ledger_lines AS
SELECT house_id, id, seq, date, deleted, CASE WHEN refund THEN 'refund' ELSE 'expense' END AS kind,
  title, category, amount_minor, payer_id, NULL::uuid AS receiver_id
FROM expenses
UNION ALL
SELECT house_id, id, seq, date, deleted, CASE WHEN forgiven THEN 'forgiven' ELSE 'payment' END,
  NULL::text, NULL::text, amount_minor, from_user_id, to_user_id
FROM settlements;
