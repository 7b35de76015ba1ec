// Plays a user's other device for browser tests and tours, straight through the API.
import { randomUUID } from 'node:crypto';
import { toSnapshot } from '../../core/share/snapshot.js';
import { patternPush } from '../../dev/samples/patternPush.js';

/** Pushes a new pattern, or with `over` a new version of that one. Resolves to the server's copy. */
export async function pushPattern({ api }, pattern, over) {
  return (await api.post('/sync', patternPush(pattern, over))).patterns[0];
}

export const shareFrom = ({ api }, pattern) =>
  api.post('/share', { patternId: randomUUID(), snapshot: toSnapshot(pattern) });

/** A 10×10 pattern with a bead of another color on each of these pegs. */
export const smallPattern = (title, pegs) => ({
  title,
  width: 10,
  height: 10,
  paletteId: 'mard-221',
  boardId: 'square-29',
  cells: new Uint16Array(100).map((_, peg) => (pegs.includes(peg) ? 64 + peg : 0)),
});
