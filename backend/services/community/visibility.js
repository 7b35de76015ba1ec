// Who sees what, as SQL conditions. `viewer` is a placeholder such as $3, null when signed out.
import { notFound } from '../../Refusal.js';

/** A block hides each of the two people from the other. */
export const notBlocked = (personId, viewer) => `${personId} NOT IN (
  SELECT blocked_id FROM blocks WHERE blocker_id = ${viewer}
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewer})`;

/** For the work or comment with this alias. */
export const visibleTo = (alias, viewer) =>
  `NOT ${alias}.hidden AND ${notBlocked(`${alias}.author_id`, viewer)}`;

export function found(row) {
  if (!row) throw notFound();
  return row;
}
