-- Up Migration
CREATE TABLE editions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  as_of date NOT NULL,
  is_sample boolean NOT NULL,
  published_at timestamptz NOT NULL
);

-- At most one row. Moving it publishes an edition.
CREATE TABLE current_edition (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  edition_id integer NOT NULL REFERENCES editions
);

-- Whole replies, prepared at publication.
CREATE TABLE edition_documents (
  edition_id integer REFERENCES editions ON DELETE CASCADE,
  key text COLLATE "C",
  etag text NOT NULL,
  gzipped_json bytea NOT NULL,
  PRIMARY KEY (edition_id, key)
);
ALTER TABLE edition_documents ALTER gzipped_json SET STORAGE EXTERNAL;

-- Each security's page in its three cuts.
CREATE TABLE stock_pages (
  edition_id integer REFERENCES editions ON DELETE CASCADE,
  code text COLLATE "C",
  header jsonb NOT NULL,
  -- The price chart's marks, for the operator's report of unexplained jumps.
  price_marks jsonb NOT NULL,
  free_gzipped_json bytea NOT NULL,
  paid_gzipped_json bytea NOT NULL,
  PRIMARY KEY (edition_id, code)
);
ALTER TABLE stock_pages
  ALTER free_gzipped_json SET STORAGE EXTERNAL,
  ALTER paid_gzipped_json SET STORAGE EXTERNAL;
