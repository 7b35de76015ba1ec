// One undoable change, packed as the text "name:cell difference:changed fields".
import base64 from 'base64-js';
import { applyDiff, diffCells } from './cellDiff.js';

// What the editor changes in a pattern, besides its cells.
const EDITED_FIELDS = ['width', 'height', 'paletteId', 'boardId', 'underlay'];

/** Only these fields of the pattern, or else all that the editor changes. */
export const editedFieldsOf = (pattern, fields = EDITED_FIELDS) =>
  Object.fromEntries(fields.map((field) => [field, pattern[field]]));

// Equal values give equal text, whatever order their keys came in.
const fieldText = (value) => JSON.stringify(value ?? null, Object.keys(value ?? {}).sort());

export const changedFields = (before, after) =>
  EDITED_FIELDS.filter(
    (field) =>
      before[field] !== after[field] && fieldText(before[field]) !== fieldText(after[field]),
  );

function copyToLength(cells, length) {
  const copy = new Uint16Array(length);
  copy.set(cells.subarray(0, length));
  return copy;
}

const withLength = (cells, length) =>
  cells.length === length ? cells : copyToLength(cells, length);

/**
 * The step from one pattern to another, or null when they are the same. Like undoing and redoing,
 * it brings `counts` up to date.
 */
export function packStep(name, before, after, counts, changedRange) {
  const length = Math.max(before.cells.length, after.cells.length);
  const [old, changed] = [before, after].map(({ cells }) => withLength(cells, length));
  const diff = diffCells(old, changed, counts, changedRange);
  const fields = changedFields(before, after).map((field) => [field, before[field], after[field]]);
  if (!diff.length && !fields.length) return null;
  return [name, base64.fromByteArray(diff), fields.length ? JSON.stringify(fields) : ''].join(':');
}

function unpackStep(step) {
  const [name, diff] = step.split(':', 2);
  const fields = step.slice(name.length + diff.length + 2);
  return { name, diff, fields: fields ? JSON.parse(fields) : [] };
}

function crossStep(pattern, step, counts, isForward) {
  const { diff, fields } = unpackStep(step);
  const next = { ...pattern };
  for (const [field, before, after] of fields) next[field] = isForward ? after : before;
  const length = next.width * next.height;
  const cells = copyToLength(pattern.cells, Math.max(length, pattern.cells.length));
  applyDiff(cells, base64.toByteArray(diff), counts);
  next.cells = withLength(cells, length);
  return next;
}

export const undoStep = (pattern, step, counts) => crossStep(pattern, step, counts, false);

export const redoStep = (pattern, step, counts) => crossStep(pattern, step, counts, true);

export const stepName = (step) => unpackStep(step).name;

/** The underlay pictures that undoing or redoing the step can bring back. */
export const filesInStep = (step) =>
  unpackStep(step)
    .fields.filter(([field]) => field === 'underlay')
    .flatMap(([, ...underlays]) => underlays.filter(Boolean).map(({ file }) => file));
