-- One row for each reason that a user has premium: a store's purchase, or an operator's grant.
-- The longest-lasting one counts, so a month's purchase never shortens a grant.
CREATE TABLE entitlements (
  source text NOT NULL,
  -- The key lets a purchase serve one account only. A grant has the user's id here.
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz,
  PRIMARY KEY (source, purchase_id)
);

CREATE INDEX ON entitlements (user_id);
