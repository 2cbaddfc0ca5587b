CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  client_id uuid NOT NULL,
  added_count integer NOT NULL,
  removed_count integer NOT NULL,
  -- The expenses and settlements that it deleted because the file no longer had them.
  removed_line_ids uuid[] NOT NULL,
  undone boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (house_id, created_by, client_id),
  FOREIGN KEY (house_id, created_by) REFERENCES memberships ON UPDATE CASCADE
);

-- A row of an imported file, known by a hash of its values, and the ledger lines that it became.
CREATE TABLE import_rows (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  import_id uuid NOT NULL,
  source_key text NOT NULL,
  line_ids uuid[] NOT NULL,
  removed_by_import_id uuid,
  PRIMARY KEY (house_id, id)
);

-- Whom a column was matched to, so that a later export needs no matching.
CREATE TABLE import_columns (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  name_key text NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (house_id, name_key),
  FOREIGN KEY (house_id, user_id) REFERENCES memberships ON UPDATE CASCADE
);
