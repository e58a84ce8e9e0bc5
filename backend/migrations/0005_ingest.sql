-- Up Migration
CREATE SCHEMA ingest;

CREATE TABLE ingest.runs (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  started_at timestamptz NOT NULL,
  finished_at timestamptz,
  outcome text NOT NULL DEFAULT 'running',
  message text,
  edition_count integer NOT NULL DEFAULT 0,
  progress double precision
);

-- The scheduled times whose run has finished, so that several servers run each once.
CREATE TABLE ingest.finished_slots (
  scheduled_at timestamptz PRIMARY KEY
);

-- A step is a set of reports stored in one transaction.
CREATE TABLE ingest.steps (
  key text COLLATE "C" PRIMARY KEY,
  -- Null while one of its optional reports is failing.
  completed_at timestamptz,
  -- Incremented by each commit that changes history.
  revision integer NOT NULL,
  published_revision integer NOT NULL DEFAULT 0
);

-- The last attempt at each request. row_count, digest and fetched_at describe the last accepted reply.
CREATE TABLE ingest.fetches (
  report text COLLATE "C",
  market text,
  period text COLLATE "C",
  -- Empty unless the report covers one security.
  code text COLLATE "C",
  outcome text NOT NULL,
  error text,
  attempted_at timestamptz NOT NULL,
  fetched_at timestamptz,
  row_count integer,
  digest text,
  -- Kept until the step commits, so that a resumed step requests only what it lacks.
  cached_rows json,
  PRIMARY KEY (report, market, period, code)
);

-- The exchange's record, including days whose reports are not stored yet.
CREATE TABLE ingest.trading_days (
  date date PRIMARY KEY,
  close double precision NOT NULL,
  turnover_twd bigint NOT NULL
);

-- The last accepted ISIN register of each board.
CREATE TABLE ingest.listings (
  code text COLLATE "C",
  market text,
  PRIMARY KEY (code, market)
);

-- Includes board transfers and earlier holders of a reused code.
CREATE TABLE ingest.delistings (
  code text COLLATE "C",
  date date,
  PRIMARY KEY (code, date)
);
