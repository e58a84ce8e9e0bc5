-- Up Migration
CREATE TABLE dividend_profiles (
  edition_id integer REFERENCES editions ON DELETE CASCADE,
  code text COLLATE "C",
  profile json NOT NULL,
  PRIMARY KEY (edition_id, code)
);

CREATE TABLE scenarios (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text COLLATE "C",
  target_monthly integer NOT NULL,
  dividend_per_share numeric NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON scenarios (user_id);
