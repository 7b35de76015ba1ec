-- Unread messages are counted on the thread, because every open app asks for their total.

ALTER TABLE bids
  ADD client_unread integer NOT NULL DEFAULT 0,
  ADD maker_unread integer NOT NULL DEFAULT 0;

DROP INDEX bids_client_id_idx, bids_maker_id_idx;
CREATE INDEX ON bids (client_id) WHERE client_unread > 0;
CREATE INDEX ON bids (maker_id) WHERE maker_unread > 0;
