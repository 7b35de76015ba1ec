-- A revoked code keeps only its letters, so that it is never issued again.

CREATE TABLE share_codes (
  code text PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid REFERENCES users (id),
  pattern_id uuid,
  snapshot json,
  revoked boolean GENERATED ALWAYS AS (snapshot IS NULL) STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON share_codes (owner_id, seq);
CREATE INDEX ON share_codes (owner_id, pattern_id);
