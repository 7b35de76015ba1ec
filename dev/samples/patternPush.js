// The push that a device would make for a pattern, for sample data and tests.
import { randomUUID } from 'node:crypto';
import { toSnapshot } from '../../core/share/snapshot.js';

/** A new pattern, or with `over` a new version of that one. */
export function patternPush(pattern, over) {
  const now = Date.now();
  const change = {
    ...toSnapshot(pattern),
    id: over?.id ?? randomUUID(),
    base: over?.version,
    version: { run: randomUUID(), step: 1 },
    changedAt: {},
    seen: 0,
    source: 'draw',
    underlay: null,
    createdAt: now,
    updatedAt: now,
  };
  return { deviceId: randomUUID(), sentAt: now, since: 0, patterns: [change] };
}
