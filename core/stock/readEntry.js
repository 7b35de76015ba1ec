// The one check on a log entry, run by the device that writes it and by the server.
import { validate as isUuid } from 'uuid';
import { MAX_TITLE_LENGTH } from '../pattern/limits.js';
import { Problem } from '../Problem.js';
import { readText } from '../text/readText.js';
import { getBead } from './beads.js';
import { isTime } from './fields.js';
import { isCount } from './quantities.js';

const MAX_NOTE_LENGTH = 100;
export const MAX_LINES = 400;

/** A manual adjustment always says why. */
export function readNote(typed) {
  const note = readText(typed, { max: MAX_NOTE_LENGTH, required: false });
  if (!note) throw new Problem('inventory.reasonRequired');
  return note;
}

function demand(condition) {
  if (!condition) throw new Problem('inventory.unreadable');
}

const isDelta = (delta) => Number.isInteger(delta) && delta !== 0 && isCount(Math.abs(delta));

function readLine(raw) {
  const { bead, delta, count } = raw ?? {};
  demand(getBead(bead));
  demand(delta === undefined ? count === null || isCount(count) : isDelta(delta));
  return delta === undefined ? { bead, count } : { bead, delta };
}

function readDetails({ reason, note, patternId, patternTitle, undoes }, lines) {
  demand(reason === 'undo' ? lines.length === 0 : lines.length > 0);
  switch (reason) {
    case 'add':
      demand(lines.every((line) => line.delta > 0));
      return {};
    case 'adjust':
      demand(typeof note === 'string');
      return { note: readNote(note) };
    case 'restore':
      demand(lines.every((line) => line.delta === undefined));
      return {};
    case 'deduct':
      demand(lines.every((line) => line.delta < 0));
      demand(isUuid(patternId) && typeof patternTitle === 'string');
      return {
        patternId,
        patternTitle: readText(patternTitle, { max: MAX_TITLE_LENGTH, required: false }),
      };
    default:
      demand(reason === 'undo' && isUuid(undoes));
      return { undoes };
  }
}

/** A clean copy of an entry, with only the fields that its reason calls for. */
export function readEntry(raw) {
  const { id, inventoryId, seq, at, reason } = raw ?? {};
  demand(isUuid(id) && isUuid(inventoryId) && isTime(seq) && isTime(at));
  demand(Array.isArray(raw.lines) && raw.lines.length <= MAX_LINES);
  const lines = raw.lines.map(readLine);
  demand(new Set(lines.map((line) => line.bead)).size === lines.length);
  return { id, inventoryId, seq, at, reason, lines, ...readDetails(raw, lines) };
}
