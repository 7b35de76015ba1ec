// Applies a device's changes, all or none, and answers with the patterns as they now stand.
import { pushPatterns } from './pushPatterns.js';
import { pushStock } from './pushStock.js';
import { lockStamps } from './stamps.js';

export async function push(ctx, ownerId, { deviceId, sentAt, since, ...changes }) {
  const sender = { ownerId, deviceId, since, sentAt, receivedAt: ctx.clock.now().getTime() };
  const stamps = await lockStamps(ctx, ownerId);
  const patterns = await pushPatterns(ctx, sender, stamps, changes);
  await pushStock(ctx, sender, stamps, changes);
  const last = await stamps.save();
  // A device that was up to date still is, and need not pull its own changes back.
  return { patterns, until: since === stamps.before ? last : since, receivedAt: sender.receivedAt };
}
