-- Up Migration
-- One row for each user and Taipei day, so that the row's lock serialises concurrent views.
CREATE TABLE view_logs (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  view_date date,
  codes text[] NOT NULL,
  PRIMARY KEY (user_id, view_date)
);
