// Lays beads wherever the finger goes.
import { followWithNib } from './shapes.js';

export const pencil = {
  options: ['size', 'symmetry'],
  usesColor: true,
  begin: (draft, { color, size }, origin) =>
    followWithNib(origin, size, (y, left, right) => draft.paintRow(y, left, right, color)),
};
