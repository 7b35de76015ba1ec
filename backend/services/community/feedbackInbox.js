// What people sent through the feedback form, for the operator to read.
import { fetchPage } from '../../database/fetchPage.js';
import { personById } from './workCards.js';

export const listFeedback = ({ db }, _operator, page) =>
  fetchPage(
    db,
    page,
    `SELECT f.seq, f.id, f.text, f.app_version, f.created_at, ${personById('f.user_id')} AS author
     FROM feedback f WHERE f.seq < $1 ORDER BY f.seq DESC LIMIT $2`,
  );
