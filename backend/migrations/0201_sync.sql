-- What devices sync. Each row's stamp is the server's time of its last change, in microseconds,
-- and its body is the record as a pull sends it.

CREATE TABLE sync_clocks (
  owner_id uuid PRIMARY KEY REFERENCES users (id),
  stamp bigint NOT NULL DEFAULT 0
);

CREATE TABLE patterns (
  owner_id uuid NOT NULL REFERENCES sync_clocks (owner_id) ON DELETE CASCADE,
  id uuid NOT NULL,
  stamp bigint NOT NULL,
  body json NOT NULL,
  size integer GENERATED ALWAYS AS (octet_length(body::text)) STORED,
  lineage json NOT NULL,
  writes json NOT NULL,
  underlay_id uuid REFERENCES media (id),
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, stamp)
);
CREATE INDEX ON patterns (underlay_id) WHERE underlay_id IS NOT NULL;

CREATE TABLE inventory_fields (
  owner_id uuid NOT NULL REFERENCES sync_clocks (owner_id) ON DELETE CASCADE,
  inventory_id uuid NOT NULL,
  name text NOT NULL,
  stamp bigint NOT NULL,
  body json NOT NULL,
  size integer GENERATED ALWAYS AS (octet_length(body::text)) STORED,
  write json NOT NULL,
  PRIMARY KEY (owner_id, inventory_id, name),
  UNIQUE (owner_id, stamp)
);

CREATE TABLE stock_entries (
  owner_id uuid NOT NULL REFERENCES sync_clocks (owner_id) ON DELETE CASCADE,
  inventory_id uuid NOT NULL,
  id uuid NOT NULL,
  stamp bigint NOT NULL,
  body json NOT NULL,
  size integer GENERATED ALWAYS AS (octet_length(body::text)) STORED,
  PRIMARY KEY (owner_id, inventory_id, id),
  UNIQUE (owner_id, stamp)
);
