// A file name from any title, which every phone, computer and ZIP tool accepts.

// File systems allow 255 bytes, and a character takes up to four.
const MAX_CHARACTERS = 50;
const UNSAFE = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}()_'&+,!-]+/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** The name without its extension. */
export function safeFileName(title) {
  const words = title
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/^[\s\p{M}-]+/u, '');
  const name = [...words].slice(0, MAX_CHARACTERS).join('').trim();
  if (!name) return 'Beadlark';
  return RESERVED_ON_WINDOWS.test(name) ? `${name}_` : name;
}
