-- Works, comments, likes, follows, blocks, reports and artist applications.

CREATE TABLE works (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users (id),
  picture_id uuid NOT NULL REFERENCES media (id),
  title text NOT NULL,
  caption text NOT NULL,
  -- Size, palette and main colours: all that is told of the pattern without importing it.
  facts json NOT NULL,
  -- The cells are not even kept unless the author allows import.
  snapshot json,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  hidden boolean NOT NULL DEFAULT false,
  pinned_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON works (seq) INCLUDE (author_id) WHERE NOT hidden;
CREATE INDEX ON works (author_id, hidden, seq);
CREATE INDEX ON works (author_id) WHERE pinned_at IS NOT NULL;
CREATE INDEX ON works (picture_id);

CREATE TABLE likes (
  work_id uuid REFERENCES works (id) ON DELETE CASCADE,
  user_id uuid REFERENCES users (id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (work_id, user_id)
);
CREATE INDEX ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  work_id uuid NOT NULL REFERENCES works (id) ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users (id),
  text text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (work_id, seq);
CREATE INDEX ON comments (author_id);

CREATE TABLE follows (
  follower_id uuid REFERENCES users (id),
  followed_id uuid REFERENCES users (id) CHECK (followed_id <> follower_id),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followed_id)
);
CREATE INDEX ON follows (follower_id, seq);
CREATE INDEX ON follows (followed_id, seq);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES users (id),
  blocked_id uuid REFERENCES users (id) CHECK (blocked_id <> blocker_id),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE reports (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  target_id uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users (id),
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  outcome text CHECK (outcome IN ('hidden', 'kept')),
  reviewer_id uuid REFERENCES users (id)
);
CREATE UNIQUE INDEX ON reports (kind, target_id, reporter_id) WHERE outcome IS NULL;
CREATE INDEX ON reports (seq) WHERE outcome IS NULL;
CREATE INDEX ON reports (reporter_id);

CREATE TABLE artist_applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users (id),
  statement text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'declined')),
  reply text NOT NULL DEFAULT '',
  reviewer_id uuid REFERENCES users (id),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON artist_applications (user_id) WHERE status = 'pending';
CREATE INDEX ON artist_applications (user_id, seq);

-- Counts follow their rows here, so that no way of adding or removing one can forget them.

CREATE FUNCTION count_like() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE works SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.work_id, OLD.work_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_like AFTER INSERT OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION count_like();

CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE works
  SET comment_count = comment_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
  WHERE id = coalesce(NEW.work_id, OLD.work_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_comment AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
  FOR EACH ROW EXECUTE FUNCTION count_comment();

CREATE FUNCTION count_follower() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET follower_count = follower_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.followed_id, OLD.followed_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_follower AFTER INSERT OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION count_follower();
