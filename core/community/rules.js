// What people may post in the community, checked alike by the forms and the server.
import { EMPTY } from '../pattern/limits.js';
import { Problem } from '../Problem.js';
import { fromSnapshot, readSnapshot } from '../share/snapshot.js';
import { readText } from '../text/readText.js';

const MAX_CAPTION_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 500;
const MAX_NOTE_LENGTH = 300;
const MAX_STATEMENT_LENGTH = 1000;
export const MAX_PINNED_WORKS = 6;

export const REPORT_REASONS = ['spam', 'offensive', 'stolen', 'other'];

export const hasBeads = ({ cells }) => cells.some((cell) => cell !== EMPTY);

export function readWorkSnapshot(input) {
  const snapshot = readSnapshot(input);
  if (!hasBeads(fromSnapshot(snapshot))) throw new Problem('community.emptyPattern');
  return snapshot;
}

export const readCaption = (typed) => readText(typed, { max: MAX_CAPTION_LENGTH, required: false });

export const readComment = (typed) => readText(typed, { max: MAX_COMMENT_LENGTH });

/** The optional remark on a report or on the answer to an application. */
export const readNote = (typed) => readText(typed, { max: MAX_NOTE_LENGTH, required: false });

export const readStatement = (typed) => readText(typed, { max: MAX_STATEMENT_LENGTH });
