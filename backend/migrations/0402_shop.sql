-- The shop's products and orders. Every amount is in fen.

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  category text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  search_text text NOT NULL,
  price_fen integer NOT NULL CHECK (price_fen > 0),
  -- What can still be bought: checkout takes from it, and a cancelled order gives back.
  stock integer NOT NULL CHECK (stock >= 0),
  active boolean NOT NULL
);
CREATE INDEX ON products (category, seq) WHERE active;

CREATE TABLE product_pictures (
  product_id uuid NOT NULL REFERENCES products (id),
  position integer NOT NULL,
  media_id uuid NOT NULL REFERENCES media (id),
  PRIMARY KEY (product_id, position)
);
CREATE INDEX ON product_pictures (media_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Also the number that people quote.
  seq bigint GENERATED ALWAYS AS IDENTITY (START 100001) UNIQUE,
  buyer_id uuid REFERENCES users (id),
  status text NOT NULL DEFAULT 'pending_payment'
    CHECK (status IN ('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled', 'refunded')),
  total_fen bigint NOT NULL,
  address jsonb,
  tracking jsonb,
  refund_state text CHECK (refund_state IN ('asked', 'declined')),
  refund_reason text,
  refund_reply text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  paid_at timestamptz,
  shipped_at timestamptz,
  delivered_at timestamptz,
  cancelled_at timestamptz,
  refunded_at timestamptz
);
CREATE INDEX ON orders (buyer_id, seq);
CREATE INDEX ON orders (buyer_id, status, seq);
CREATE INDEX ON orders (status, seq);
CREATE INDEX ON orders (seq) WHERE refund_state = 'asked';

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders (id),
  position integer NOT NULL,
  product_id uuid NOT NULL REFERENCES products (id),
  title text NOT NULL,
  media_id uuid NOT NULL REFERENCES media (id),
  price_fen integer NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  PRIMARY KEY (order_id, position)
);
CREATE INDEX ON order_lines (media_id);
