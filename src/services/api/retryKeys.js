// Idempotency keys. A write that got no answer may have happened, so its repeat keeps its key.
import { v4 as uuid } from 'uuid';

const REPEAT_WITHIN_MS = 10 * 60_000;

const unanswered = new Map();

export function keyFor({ method, url, data }) {
  const request = JSON.stringify([method, data]);
  const last = unanswered.get(url);
  unanswered.delete(url);
  const isRepeat = last?.request === request && Date.now() - last.at < REPEAT_WITHIN_MS;
  const key = isRepeat ? last.key : uuid();
  return { key, keep: () => unanswered.set(url, { request, key, at: Date.now() }) };
}
