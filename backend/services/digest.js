// SHA-256, for values that are looked up but must not be readable in the database.
import { createHash } from 'node:crypto';

export const digest = (text) => createHash('sha256').update(text).digest('base64url');
