-- Requests for custom pieces, the bids on them, and the chat of each bid. Amounts are in fen.

CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES users (id),
  title text NOT NULL,
  description text NOT NULL,
  width_beads integer NOT NULL,
  budget_fen bigint NOT NULL,
  deadline date NOT NULL,
  status text NOT NULL DEFAULT 'open',
  hidden boolean NOT NULL DEFAULT false,
  maker_id uuid REFERENCES users (id),
  price_fen bigint,
  address jsonb,
  tracking jsonb,
  -- Set only while shipped, so a dispute stops the clock.
  completes_at timestamptz CHECK ((completes_at IS NOT NULL) = (status = 'shipped')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON requests (seq, deadline) WHERE status = 'open' AND NOT hidden;
CREATE INDEX ON requests (seq) WHERE status = 'disputed';
CREATE INDEX ON requests (client_id, seq);
CREATE INDEX ON requests (maker_id, status);
CREATE INDEX ON requests (completes_at) WHERE completes_at IS NOT NULL;

CREATE TABLE request_images (
  request_id uuid REFERENCES requests (id) ON DELETE CASCADE,
  position integer,
  media_id uuid NOT NULL REFERENCES media (id),
  PRIMARY KEY (request_id, position)
);
CREATE INDEX ON request_images (media_id);

-- No status is ever reached twice.
CREATE TABLE request_events (
  request_id uuid REFERENCES requests (id) ON DELETE CASCADE,
  status text,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  role text NOT NULL,
  note text,
  at timestamptz NOT NULL,
  PRIMARY KEY (request_id, status)
);

-- A bid is also the thread between its maker and the client.
CREATE TABLE bids (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests (id) ON DELETE CASCADE,
  client_id uuid NOT NULL REFERENCES users (id),
  maker_id uuid NOT NULL REFERENCES users (id) CHECK (maker_id <> client_id),
  price_fen bigint NOT NULL,
  days integer NOT NULL,
  note text NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false,
  -- The numbers of the last message, and of the last that each side has read.
  last_message integer NOT NULL DEFAULT 0,
  client_read integer NOT NULL DEFAULT 0,
  maker_read integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (request_id, maker_id)
);
CREATE INDEX ON bids (maker_id, seq);
CREATE INDEX ON bids (client_id) WHERE client_read < last_message;
CREATE INDEX ON bids (maker_id) WHERE maker_read < last_message;

CREATE TABLE messages (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  thread_id uuid REFERENCES bids (id) ON DELETE CASCADE,
  seq bigint,
  sender_id uuid NOT NULL REFERENCES users (id),
  text text NOT NULL,
  image_id uuid REFERENCES media (id),
  at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, seq)
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;
