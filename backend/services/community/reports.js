// Reports from members, and the operator's review of them.
import { fetchPage } from '../../database/fetchPage.js';
import { Refusal } from '../../Refusal.js';
import { mediaUrlSql } from '../media/index.js';
import { REPORTABLE_COLUMNS, REPORTABLES } from './reportables.js';
import { found } from './visibility.js';
import { personById } from './workCards.js';

export const REPORT_KINDS = Object.keys(REPORTABLES);

const EVERYTHING_SHOWN = REPORT_KINDS.map(
  (kind) =>
    `SELECT '${kind}' AS kind, * FROM (${REPORTABLES[kind].shown}) shown (${REPORTABLE_COLUMNS})`,
).join(' UNION ALL ');

export async function fileReport({ db, clock }, reporter, { kind, targetId, reason, note = '' }) {
  const { authorId } = found(
    await db.one(`SELECT author_id FROM (${EVERYTHING_SHOWN}) t WHERE kind = $1 AND id = $2`, [
      kind,
      targetId,
    ]),
  );
  if (authorId === reporter.id) throw new Refusal(400, 'community.notYourself');
  await db.run(
    `INSERT INTO reports (kind, target_id, reporter_id, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (kind, target_id, reporter_id) WHERE outcome IS NULL
     DO UPDATE SET reason = $4, note = $5`,
    [kind, targetId, reporter.id, reason, note, clock.now()],
  );
}

const REPORTS_SHOWN = 5;
const OPEN_ON_SAME_TARGET = `
  FROM reports r WHERE r.kind = first.kind AND r.target_id = first.target_id AND r.outcome IS NULL`;

/** One item for each thing that awaits review, however many reported it. */
export const listReported = ({ db }, _operator, page) =>
  fetchPage(
    db,
    page,
    `SELECT first.seq, first.kind, first.target_id, first.created_at, t.title, t.text, t.work_id,
       ${mediaUrlSql('t.picture_id')} AS picture_url,
       ${personById('t.author_id')} AS author,
       (SELECT count(*) ${OPEN_ON_SAME_TARGET}) AS report_count,
       (SELECT json_agg(said) FROM (
          SELECT r.reason, r.note, ${personById('r.reporter_id')} AS reporter
          ${OPEN_ON_SAME_TARGET} ORDER BY r.seq LIMIT ${REPORTS_SHOWN}) said) AS reports
     FROM reports first, LATERAL (
       SELECT * FROM (${EVERYTHING_SHOWN}) t WHERE kind = first.kind AND id = first.target_id LIMIT 1
     ) t
     WHERE first.outcome IS NULL AND first.seq < $1
       AND NOT EXISTS (SELECT 1 ${OPEN_ON_SAME_TARGET} AND r.seq < first.seq)
     ORDER BY first.seq DESC LIMIT $2`,
  );

export async function reviewReports({ db }, operator, { kind, targetId, outcome }) {
  const closed = await db.run(
    `UPDATE reports SET outcome = $3, reviewer_id = $4
     WHERE kind = $1 AND target_id = $2 AND outcome IS NULL`,
    [kind, targetId, outcome, operator.id],
  );
  if (!closed) throw new Refusal(409, 'admin.alreadyReviewed');
  if (outcome === 'hidden') await db.run(REPORTABLES[kind].hide, [targetId]);
}
