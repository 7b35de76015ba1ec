// The board, a client's requests, a maker's jobs and the operator's disputes, newest first.
import { earliestToday } from '../../../core/commissions/days.js';
import { fetchPage } from '../../database/fetchPage.js';
import { personJson } from '../accounts/people.js';
import { notBlocked } from '../community/visibility.js';
import { mediaUrlSql } from '../media/index.js';
import { SHOWS_TO_BIDDER } from './chat.js';

export const personWithId = (column) =>
  `(SELECT ${personJson('u')} FROM users u WHERE u.id = ${column})`;

/** What anyone who may see the request aliased `r` is told of it. */
export const PUBLIC_COLUMNS = `
  r.id, r.title, r.status, r.width_beads, r.budget_fen, r.deadline, r.created_at,
  ${personWithId('r.client_id')} AS client,
  (SELECT count(*) FROM bids WHERE request_id = r.id AND NOT withdrawn) AS bid_count,
  ARRAY(SELECT ${mediaUrlSql('media_id')} FROM request_images
        WHERE request_id = r.id ORDER BY position) AS image_urls`;

export const listBoard = ({ db, clock }, viewer, page) =>
  fetchPage(
    db,
    page,
    `SELECT r.seq, ${PUBLIC_COLUMNS} FROM requests r
     WHERE r.seq < $1 AND r.status = 'open' AND NOT r.hidden AND r.deadline >= $3
       AND ${notBlocked('r.client_id', '$4')}
     ORDER BY r.seq DESC LIMIT $2`,
    [earliestToday(clock.now()), viewer?.id],
  );

export const listOwnRequests = ({ db }, user, page) =>
  fetchPage(
    db,
    page,
    `SELECT r.seq, ${PUBLIC_COLUMNS}, r.price_fen, ${personWithId('r.maker_id')} AS maker,
       (SELECT coalesce(sum(client_unread), 0) FROM bids WHERE request_id = r.id) AS unread
     FROM requests r WHERE r.seq < $1 AND r.client_id = $3 ORDER BY r.seq DESC LIMIT $2`,
    [user.id],
  );

/** SQL for how the bid aliased `b` stands. */
export const BID_STATE = `CASE
  WHEN b.maker_id = r.maker_id THEN 'won' WHEN b.withdrawn THEN 'withdrawn'
  WHEN r.status = 'open' THEN 'waiting' ELSE 'lost' END`;

export const listJobs = ({ db }, user, page) =>
  fetchPage(
    db,
    page,
    `SELECT b.seq, ${PUBLIC_COLUMNS}, b.price_fen, ${BID_STATE} AS bid_state,
            b.maker_unread AS unread
     FROM bids b JOIN requests r ON r.id = b.request_id
     WHERE b.seq < $1 AND b.maker_id = $3 AND ${SHOWS_TO_BIDDER}
     ORDER BY b.seq DESC LIMIT $2`,
    [user.id],
  );

export const listDisputes = ({ db }, _operator, page) =>
  fetchPage(
    db,
    page,
    `SELECT r.seq, ${PUBLIC_COLUMNS}, r.price_fen,
            json_build_object('role', e.role, 'note', e.note, 'at', e.at) AS dispute
     FROM requests r JOIN request_events e ON e.request_id = r.id AND e.status = 'disputed'
     WHERE r.seq < $1 AND r.status = 'disputed' ORDER BY r.seq DESC LIMIT $2`,
  );
