// Applying as an artist, and the operator's decision.
import { fetchPage } from '../../database/fetchPage.js';
import { Refusal } from '../../Refusal.js';
import { mediaUrlSql } from '../media/index.js';
import { personById } from './workCards.js';

const COLUMNS = 'a.id, a.statement, a.status, a.reply, a.created_at';
const PICTURES_SHOWN = 4;

export async function getApplication({ db }, user) {
  const latest = await db.one(
    `SELECT ${COLUMNS} FROM artist_applications a WHERE user_id = $1 ORDER BY seq DESC LIMIT 1`,
    [user.id],
  );
  return { application: latest ?? null };
}

export async function applyAsArtist({ db, clock }, user, { statement }) {
  if (user.isArtist) throw new Refusal(409, 'community.alreadyArtist');
  const application = await db.one(
    `INSERT INTO artist_applications AS a (user_id, statement, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [user.id, statement, clock.now()],
  );
  if (!application) throw new Refusal(409, 'community.alreadyApplied');
  return { application };
}

export const listApplications = ({ db }, _operator, page) =>
  fetchPage(
    db,
    page,
    `SELECT a.seq, ${COLUMNS}, ${personById('a.user_id')} AS applicant,
       ARRAY(SELECT ${mediaUrlSql('picture_id')} FROM works WHERE author_id = a.user_id AND NOT hidden
             ORDER BY seq DESC LIMIT ${PICTURES_SHOWN}) AS picture_urls
     FROM artist_applications a
     WHERE a.status = 'pending' AND a.seq < $1 ORDER BY a.seq DESC LIMIT $2`,
  );

export async function decideApplication({ db }, operator, { applicationId, status, reply = '' }) {
  const decided = await db.one(
    `UPDATE artist_applications SET status = $2, reply = $3, reviewer_id = $4
     WHERE id = $1 AND status = 'pending' RETURNING user_id`,
    [applicationId, status, reply, operator.id],
  );
  if (!decided) throw new Refusal(409, 'admin.alreadyReviewed');
  if (status === 'approved') {
    await db.run('UPDATE users SET is_artist = true WHERE id = $1', [decided.userId]);
  }
}
