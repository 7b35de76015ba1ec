-- Alipay trades, the ledger, and money on its way out again. Every amount is in fen.

CREATE TYPE ledger_account AS ENUM ('alipay', 'held', 'sales', 'owed_to_buyers', 'owed_to_makers');

-- One attempt to pay for something. Its id is Alipay's out_trade_no.
CREATE TABLE trades (
  id text PRIMARY KEY DEFAULT replace(gen_random_uuid()::text, '-', ''),
  kind text NOT NULL,
  payable_id uuid NOT NULL,
  payer_id uuid NOT NULL REFERENCES users (id),
  amount_fen bigint NOT NULL CHECK (amount_fen > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'closed')),
  -- False for money that came too late or twice, and goes back.
  accepted boolean NOT NULL DEFAULT false,
  -- The account that its money was last moved to.
  funds ledger_account NOT NULL DEFAULT 'alipay',
  alipay_number text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- When to ask Alipay about it, should no notification have come.
  due_at timestamptz,
  tries integer NOT NULL DEFAULT 0
);
CREATE INDEX ON trades (payable_id);
CREATE UNIQUE INDEX ON trades (payable_id, kind) WHERE accepted;
CREATE INDEX ON trades (payer_id) WHERE funds = 'held';
CREATE INDEX ON trades (due_at) WHERE due_at IS NOT NULL;

-- A row is both halves of a double entry. A trade's money leaves each account at most once.
CREATE TABLE ledger_entries (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  trade_id text NOT NULL REFERENCES trades (id),
  debit ledger_account NOT NULL,
  credit ledger_account NOT NULL CHECK (credit <> debit),
  amount_fen bigint NOT NULL CHECK (amount_fen > 0),
  created_at timestamptz NOT NULL,
  UNIQUE (trade_id, debit)
);

CREATE TABLE payout_accounts (
  user_id uuid PRIMARY KEY REFERENCES users (id),
  login text NOT NULL,
  name text NOT NULL
);

-- A refund or payout, written down before Alipay is asked for it. A trade has at most one.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  trade_id text NOT NULL UNIQUE REFERENCES trades (id),
  type text NOT NULL CHECK (type IN ('refund', 'payout')),
  recipient_id uuid NOT NULL REFERENCES users (id),
  amount_fen bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('needs_account', 'pending', 'sent', 'failed')),
  -- A payout's account is fixed for each attempt, so that a repeat is the very same request.
  attempt integer NOT NULL DEFAULT 0,
  payee jsonb,
  failure text,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  due_at timestamptz CHECK ((due_at IS NOT NULL) = (status = 'pending')),
  tries integer NOT NULL DEFAULT 0
);
CREATE INDEX ON transfers (recipient_id, seq);
CREATE INDEX ON transfers (seq) WHERE failure IS NOT NULL;
CREATE INDEX ON transfers (recipient_id) WHERE status = 'needs_account';
CREATE INDEX ON transfers (due_at) WHERE due_at IS NOT NULL;
