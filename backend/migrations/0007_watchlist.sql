-- Up Migration
CREATE TABLE watch_items (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  code text COLLATE "C",
  position integer NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code)
);

CREATE TABLE sparklines (
  edition_id integer REFERENCES editions ON DELETE CASCADE,
  code text COLLATE "C",
  closes json NOT NULL,
  PRIMARY KEY (edition_id, code)
);

-- The next two tables are keyed by trading day, so their rows outlive pruned editions.

-- What a day's latest edition showed: the baseline for the next day's changes.
CREATE TABLE tracked_days (
  date date PRIMARY KEY,
  stock_states json NOT NULL,
  upcoming_event_ids text[] NOT NULL
);

CREATE TABLE stock_changes (
  code text COLLATE "C",
  date date,
  changes json NOT NULL,
  PRIMARY KEY (code, date)
);
