// What a share code looks like, and reading one from typing, a pasted message or a QR image.
import { Problem } from '../Problem.js';

export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

const LINK_PREFIX = 'beadlark://code/';
const CODE_IN_LINK = new RegExp(`${LINK_PREFIX}([\\w-]+)`, 'i');
const CODE_IN_MESSAGE = new RegExp(`\\b[${CODE_ALPHABET}]{4}-?[${CODE_ALPHABET}]{4}\\b`);
// Spaces, invisible marks, every dash, and the long-vowel mark that a Japanese keyboard gives for one.
const SEPARATORS = /[\s\u200b-\u2015\u2212\u30fc._-]/g;

export const codeLink = (code) => LINK_PREFIX + code;

export const formatCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** What stands for the code in a link of ours, if the text holds one. */
export const findCodeLink = (text) => CODE_IN_LINK.exec(text)?.[1];

/** The code in its clean form, or a Problem that says what is wrong with it. */
export function readShareCode(typed) {
  const text = typed.normalize('NFKC');
  const found = findCodeLink(text) ?? CODE_IN_MESSAGE.exec(text)?.[0] ?? text;
  const code = found.replace(SEPARATORS, '').toUpperCase();
  const characters = [...code];
  if (characters.length !== CODE_LENGTH) {
    throw new Problem('share.codeLength', { length: CODE_LENGTH });
  }
  const stray = characters.find((character) => !CODE_ALPHABET.includes(character));
  if (stray) throw new Problem('share.codeCharacter', { character: stray });
  return code;
}
