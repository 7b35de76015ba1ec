// Makes a test a caller of its own, so that other tests do not use up its rate limits.
import { randomInt } from 'node:crypto';

export const callerHeaders = () => ({
  'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
});
