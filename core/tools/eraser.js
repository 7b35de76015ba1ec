// Takes beads off wherever the finger goes.
import { EMPTY } from '../pattern/limits.js';
import { pencil } from './pencil.js';

export const eraser = {
  options: ['size', 'symmetry'],
  begin: (draft, { size }, origin) => pencil.begin(draft, { color: EMPTY, size }, origin),
};
