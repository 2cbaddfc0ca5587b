CREATE TABLE content_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  type text NOT NULL CHECK (type IN ('offer', 'event', 'blog', 'banner')),
  title text NOT NULL,
  summary text NOT NULL,
  body text,
  url text CHECK (url ~ '^https?://'),
  partner text,
  discount text,
  how_to_claim text,
  code text,
  event_date date,
  place text,
  valid_until date,
  published_at timestamptz,
  -- A new image gets a new id, and so a new address that no cache has seen.
  image_id uuid UNIQUE,
  image bytea,
  version integer NOT NULL DEFAULT 1,
  CHECK ((image_id IS NULL) = (image IS NULL))
);

CREATE INDEX ON content_items (published_at DESC, seq DESC);
