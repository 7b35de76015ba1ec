-- Accounts, sessions, pictures and feedback, and the tables behind limits and retries.

-- A deleted account stays as a blank row, so that the orders it leaves behind name nobody.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone text UNIQUE,
  display_name text NOT NULL,
  bio text NOT NULL DEFAULT '',
  avatar_id uuid,
  is_artist boolean NOT NULL DEFAULT false,
  is_operator boolean NOT NULL DEFAULT false,
  follower_count integer NOT NULL DEFAULT 0,
  locale text NOT NULL DEFAULT 'en',
  theme text NOT NULL DEFAULT 'daylight',
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz
);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users (id),
  type text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES media (id);
CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;

CREATE TABLE sign_in_codes (
  address text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id),
  used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  user_id uuid REFERENCES users (id),
  text text NOT NULL,
  app_version text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON feedback (user_id);

CREATE TABLE rate_limits (
  id text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  id text PRIMARY KEY,
  user_id uuid REFERENCES users (id),
  fingerprint text NOT NULL,
  answer json,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON idempotency_keys (user_id);
CREATE INDEX ON idempotency_keys (created_at);
