// An underlay is placed on the pegs, so it cannot be merged with a change that moved the beads.
import { haveSameBeads } from '../../../core/sync/patternParts.js';

const SIZE = ['width', 'height'];
const PLACING = [...SIZE, 'centerX', 'centerY', 'rotation', 'flipped'];

const differIn = (fields, a, b) => Boolean(a && b) && fields.some((name) => a[name] !== b[name]);

const changedUnderlay = (change) => ('underlay' in change.changedAt ? change.underlay : null);

/** A resize shows in the size. A flip, turn or shift shows in the underlay having gone along. */
export const movesBeads = (change, body) =>
  !haveSameBeads(change, body) &&
  (differIn(SIZE, change, body) || differIn(PLACING, changedUnderlay(change), body.underlay));

/** Whether another device made this write after the copy that the change was made on. */
const wasMissed = (write, change, sender) =>
  Boolean(write) && write.deviceId !== sender.deviceId && write.stamp > change.underlaySeen;

export const leavesUnderlayBehind = ({ body, writes }, change, sender) =>
  Boolean(body.underlay) && wasMissed(writes.underlay, change, sender) && movesBeads(change, body);

export const placesOnMovedBeads = ({ body, writes }, change, sender) =>
  Boolean(changedUnderlay(change)) &&
  wasMissed(writes.beadsMoved, change, sender) &&
  !haveSameBeads(change, body);
