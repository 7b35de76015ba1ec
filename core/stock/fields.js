// What an inventory holds besides its log. Each field syncs on its own, and the last write wins.
import { validate as isUuid } from 'uuid';
import { Problem } from '../Problem.js';
import { readText } from '../text/readText.js';
import { getBead } from './beads.js';
import { isCount } from './quantities.js';

const MAX_NAME_LENGTH = 40;
const DEFAULT_LOW_THRESHOLD = 200;
const THRESHOLD_PREFIX = 'low:';
const LAST_DATE = 8.64e15;

export const isTime = (value) => Number.isInteger(value) && value >= 0 && value <= LAST_DATE;

export const readInventoryName = (typed) => readText(typed, { max: MAX_NAME_LENGTH });

export const thresholdField = (bead) => THRESHOLD_PREFIX + bead;

export const defaultThreshold = (fields) => fields.lowThreshold ?? DEFAULT_LOW_THRESHOLD;

function fits(name, value) {
  if (name === 'name') return typeof value === 'string';
  if (name === 'createdAt') return isTime(value);
  if (name === 'lowThreshold') return isCount(value);
  if (name === 'deleted') return value === true;
  return (
    typeof name === 'string' &&
    name.startsWith(THRESHOLD_PREFIX) &&
    getBead(name.slice(THRESHOLD_PREFIX.length)) !== undefined &&
    (value === null || isCount(value))
  );
}

/** A clean copy of one field's change, as a device sends it. */
export function readField(raw) {
  const { inventoryId, name, value, changedAt } = raw ?? {};
  if (!isUuid(inventoryId) || !isTime(changedAt) || !fits(name, value)) {
    throw new Problem('inventory.unreadable');
  }
  const clean = name === 'name' ? readInventoryName(value) : value;
  return { inventoryId, name, value: clean, changedAt };
}
