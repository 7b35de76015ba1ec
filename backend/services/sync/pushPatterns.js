// Stores pushed patterns, or refuses the push with the ones that conflict.
import { haveSameBeads, isSame } from '../../../core/sync/patternParts.js';
import { Refusal } from '../../Refusal.js';
import { requireOwnMedia } from '../media/index.js';
import { CONFLICT, mergePattern, neverStored } from './mergePattern.js';
import { blamePattern } from './readPatternChange.js';

const pictureOf = ({ body }) => body.underlay?.mediaId;

async function readRows({ db }, ownerId, ids) {
  const rows = await db.many(
    'SELECT body, lineage, writes FROM patterns WHERE owner_id = $1 AND id = ANY($2)',
    [ownerId, ids],
  );
  return new Map([...ids.map(neverStored), ...rows].map((row) => [row.body.id, row]));
}

function writeRows({ db }, ownerId, rows) {
  const json = (name) => rows.map((row) => JSON.stringify(row[name]));
  return db.run(
    `INSERT INTO patterns (owner_id, id, stamp, underlay_id, body, lineage, writes)
     SELECT $1, * FROM unnest($2::uuid[], $3::bigint[], $4::uuid[], $5::json[], $6::json[], $7::json[])
     ON CONFLICT (owner_id, id) DO UPDATE SET (stamp, underlay_id, body, lineage, writes) =
       (excluded.stamp, excluded.underlay_id, excluded.body, excluded.lineage, excluded.writes)`,
    [
      ownerId,
      rows.map(({ body }) => body.id),
      rows.map(({ body }) => body.stamp),
      rows.map(pictureOf),
      ...['body', 'lineage', 'writes'].map(json),
    ],
  );
}

function withoutKnownCells(body, change) {
  const isKnown = change.version ? haveSameBeads(change, body) : isSame(change.base, body.version);
  return isKnown ? { ...body, packedCells: undefined } : body;
}

export async function pushPatterns(ctx, sender, stamps, { patterns: changes = [] }) {
  if (!changes.length) return [];
  const { ownerId } = sender;
  const rows = await readRows(
    ctx,
    ownerId,
    changes.map(({ id }) => id),
  );
  const conflicts = [];

  for (const change of changes) {
    const stored = rows.get(change.id);
    const merged = mergePattern(stored, change, sender, stamps);
    if (merged === CONFLICT) {
      conflicts.push(stored.body);
      continue;
    }
    if (pictureOf(merged) && pictureOf(merged) !== pictureOf(stored)) {
      await requireOwnMedia(ctx, ownerId, [pictureOf(merged)]).catch(blamePattern(change.id));
    }
    rows.set(change.id, merged);
  }
  if (conflicts.length) throw new Refusal(409, 'sync.conflict', { patterns: conflicts });

  await writeRows(
    ctx,
    ownerId,
    [...rows.values()].filter(({ body }) => body.stamp > stamps.before),
  );
  return changes.map((change) => withoutKnownCells(rows.get(change.id).body, change));
}
