CREATE TABLE ledger_history (
  house_id uuid NOT NULL REFERENCES houses ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  subject text NOT NULL CHECK (subject IN ('expense', 'settlement', 'import')),
  subject_id uuid NOT NULL,
  action text NOT NULL CHECK (action IN ('added', 'changed', 'deleted', 'restored')),
  new_values json NOT NULL,
  old_values json,
  actor_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (house_id, at, id),
  FOREIGN KEY (house_id, actor_id) REFERENCES memberships ON UPDATE CASCADE
);
CREATE INDEX ON ledger_history (subject_id, id);

-- The stored values name people by id inside JSON, where no foreign key can follow them.
CREATE FUNCTION rename_in_history(of_house uuid, old_id uuid, new_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE ledger_history SET
    new_values = replace(new_values::text, old_id::text, new_id::text)::json,
    old_values = replace(old_values::text, old_id::text, new_id::text)::json
  WHERE house_id = of_house AND strpos(concat(new_values, old_values), old_id::text) > 0
$$;

CREATE FUNCTION history_follows_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM rename_in_history(NEW.house_id, OLD.user_id, NEW.user_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER history_follows_member AFTER UPDATE OF user_id ON memberships
  FOR EACH ROW EXECUTE FUNCTION history_follows_member();
