-- Up Migration
-- A token belongs to the session that registered it last, so signing out deletes it.
CREATE TABLE push_devices (
  token text COLLATE "C" PRIMARY KEY,
  session_token_hash bytea NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  language text NOT NULL DEFAULT 'zh-TW'
);

CREATE TABLE push_subscriptions (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  topic text,
  is_enabled boolean NOT NULL,
  -- Committed before the message is sent, so no trading day is sent twice.
  last_sent_date date NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (user_id, topic)
);
