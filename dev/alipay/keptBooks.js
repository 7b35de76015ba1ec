// Keeps the local Alipay's books in a file, so that yesterday's sample orders can still be refunded.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { emptyBooks } from './merchantAccount.js';

export function keptBooks(folder) {
  const file = join(folder, 'alipay.json');
  const books = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : emptyBooks();
  mkdirSync(folder, { recursive: true });
  return { books, onChange: () => writeFileSync(file, JSON.stringify(books)) };
}
