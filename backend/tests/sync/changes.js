// Pushes and pulls as a device would write them, for tests of the routes alone.
import { randomUUID } from 'node:crypto';

import { packCells } from '../../../core/pattern/packCells.js';

export const BEAD = 'MARD|2.6|H2';

const beads = (color) => ({
  width: 2,
  height: 1,
  paletteId: 'mard-221',
  packedCells: packCells(Uint16Array.of(color, 0)),
});

export const addition = (inventoryId, delta = 1) => ({
  id: randomUUID(),
  inventoryId,
  seq: 1,
  at: 1,
  reason: 'add',
  lines: [{ bead: BEAD, delta }],
});

/** `skew` is how far the device's clock is ahead of the server's. */
export function deviceOf(server, user, skew = 0) {
  const deviceId = randomUUID();
  let step = 0;
  const now = () => server.clock.now().getTime() + skew;
  const nextVersion = () => ({ run: deviceId, step: ++step });
  const unchanged = ({ version, ...pattern }) => ({
    ...pattern,
    base: version,
    seen: 0,
    changedAt: {},
  });
  const pull = async (since = 0) => (await user.get(`/sync?since=${since}`).expect(200)).body;

  return {
    pull,
    push: (changes) => user.post('/sync', { deviceId, sentAt: now(), since: 0, ...changes }),
    create: (fields) => ({
      id: randomUUID(),
      title: 'Fox',
      boardId: 'square-29',
      underlay: null,
      source: 'draw',
      seen: 0,
      createdAt: now(),
      updatedAt: now(),
      version: nextVersion(),
      ...beads(1),
      ...fields,
    }),
    draw: (pattern, color) => ({ ...unchanged(pattern), ...beads(color), version: nextVersion() }),
    set: (pattern, name, value) => ({
      ...unchanged(pattern),
      [name]: value,
      changedAt: { [name]: now() },
    }),
    remove: ({ id, version }) => ({ id, base: version, version: nextVersion(), deleted: true }),
    field: (inventoryId, name, value) => ({ inventoryId, name, value, changedAt: now() }),
  };
}
