-- Up Migration
CREATE SCHEMA history;

-- At most one row: sample and real history never share a database.
CREATE TABLE history.origin (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  is_sample boolean NOT NULL
);

CREATE TABLE history.securities (
  code text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  name_en text,
  market text NOT NULL,
  kind text NOT NULL,
  industry text,
  listed_date date,
  delisted_date date,
  shares_outstanding bigint,
  shares_date date
);

-- double precision returns every published decimal (at most 15 digits) unchanged.
CREATE TABLE history.prices (
  code text COLLATE "C",
  date date,
  open double precision,
  high double precision NOT NULL,
  low double precision NOT NULL,
  close double precision NOT NULL,
  volume_shares bigint NOT NULL,
  PRIMARY KEY (code, date) INCLUDE (high, low, close, volume_shares)
);
CREATE INDEX ON history.prices (date);

CREATE TABLE history.pe (
  code text COLLATE "C",
  date date,
  pe double precision,
  PRIMARY KEY (code, date) INCLUDE (pe)
);
CREATE INDEX ON history.pe (date);

CREATE TABLE history.flows (
  code text COLLATE "C",
  date date,
  foreign_net_shares bigint NOT NULL,
  trust_net_shares bigint NOT NULL,
  dealer_net_shares bigint NOT NULL,
  PRIMARY KEY (code, date)
);
CREATE INDEX ON history.flows (date);

CREATE TABLE history.revenue (
  code text COLLATE "C",
  month text COLLATE "C",
  revenue_thousand_twd bigint NOT NULL,
  PRIMARY KEY (code, month)
);

CREATE TABLE history.statements (
  code text COLLATE "C",
  period text COLLATE "C",
  revenue_ytd double precision,
  gross_profit_ytd double precision,
  operating_income_ytd double precision,
  pretax_income_ytd double precision,
  net_income_ytd double precision,
  net_income_parent_ytd double precision,
  eps_ytd double precision,
  operating_cash_flow_ytd double precision,
  interest_expense_ytd double precision,
  total_assets double precision,
  total_liabilities double precision,
  total_equity double precision,
  current_assets double precision,
  current_liabilities double precision,
  book_value_per_share double precision,
  PRIMARY KEY (code, period)
);

CREATE TABLE history.dividends (
  code text COLLATE "C" NOT NULL,
  year integer NOT NULL,
  ex_date date,
  cash_per_share double precision NOT NULL,
  UNIQUE NULLS NOT DISTINCT (code, year, ex_date)
);

CREATE TABLE history.share_events (
  code text COLLATE "C",
  ex_date date,
  kind text,
  factor double precision NOT NULL,
  PRIMARY KEY (code, ex_date, kind)
);

CREATE TABLE history.index_days (
  date date PRIMARY KEY,
  close double precision NOT NULL,
  turnover_twd bigint,
  foreign_net_twd bigint
);

CREATE TABLE history.conferences (
  code text COLLATE "C" NOT NULL,
  date date NOT NULL,
  end_date date,
  time text,
  UNIQUE NULLS NOT DISTINCT (code, date, time)
);

CREATE TABLE history.holidays (
  date date PRIMARY KEY,
  name text NOT NULL
);

CREATE TABLE history.market_totals (
  date date,
  market text,
  advancers integer,
  decliners integer,
  unchanged integer,
  foreign_net_twd bigint,
  trust_net_twd bigint,
  dealer_net_twd bigint,
  PRIMARY KEY (date, market)
);
