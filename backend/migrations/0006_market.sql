-- Up Migration
-- One row for each published day. It has no edition, so it outlives pruning.
CREATE TABLE daily_summaries (
  date date PRIMARY KEY,
  summary json NOT NULL,
  new_streaks_etag text NOT NULL,
  new_streaks_gzipped_json bytea NOT NULL
);
