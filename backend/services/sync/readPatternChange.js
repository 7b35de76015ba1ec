// Checks one pushed pattern, and keeps only the fields that sync knows.
import { validate as isUuid } from 'uuid';

import { PATTERN_SOURCES } from '../../../core/pattern/limits.js';
import { Problem } from '../../../core/Problem.js';
import { readBeads, readBoardId, readTitle } from '../../../core/share/snapshot.js';
import { isTime } from '../../../core/stock/fields.js';
import { DETAIL_FIELDS } from '../../../core/sync/patternParts.js';

const isBoolean = (value) => typeof value === 'boolean';
const isPosition = (value) => Number.isFinite(value) && Math.abs(value) < 1e6;
const isLength = (value) => isPosition(value) && value > 0;

const VERSION = { run: isUuid, step: isTime };
const FACTS = {
  source: (value) => PATTERN_SOURCES.includes(value),
  createdAt: isTime,
  updatedAt: isTime,
  seen: isTime,
  underlaySeen: isTime,
};
const UNDERLAY = {
  mediaId: isUuid,
  centerX: isPosition,
  centerY: isPosition,
  width: isLength,
  height: isLength,
  rotation: isPosition,
  flipped: isBoolean,
  opacity: (value) => isPosition(value) && value >= 0 && value <= 100,
  visible: isBoolean,
  above: isBoolean,
};

function readShape(raw, shape) {
  const read = ([name, fits]) => {
    if (!fits(raw?.[name])) throw new Problem('patterns.unreadable', { part: name });
    return [name, raw[name]];
  };
  return Object.fromEntries(Object.entries(shape).map(read));
}

const readOptional = (raw, shape) => (raw ? readShape(raw, shape) : null);

function readChange(raw) {
  const id = readShape(raw, { id: isUuid }).id.toLowerCase();
  const base = readOptional(raw.base, VERSION);
  if (raw.deleted === true) {
    return { id, base, version: readShape(raw.version, VERSION), changedAt: {}, deleted: true };
  }
  const changed = DETAIL_FIELDS.filter((name) => raw.changedAt?.[name] !== undefined);
  return {
    id,
    base,
    ...(raw.version && { version: readShape(raw.version, VERSION), ...readBeads(raw) }),
    changedAt: readShape(raw.changedAt, Object.fromEntries(changed.map((name) => [name, isTime]))),
    title: readTitle(raw.title),
    boardId: readBoardId(raw.boardId),
    underlay: readOptional(raw.underlay, UNDERLAY),
    ...readShape({ underlaySeen: raw.seen, ...raw }, FACTS),
  };
}

/** Names the pattern in a Problem, so that the device can send the others without it. */
export const blamePattern = (patternId) => (error) => {
  if (error instanceof Problem) error.details = { ...error.details, patternId };
  throw error;
};

export function readPatternChange(raw) {
  try {
    return readChange(raw);
  } catch (error) {
    return blamePattern(raw?.id)(error);
  }
}
