// Draws a straight line from where the finger landed to where it is.
import { boxBetween, sweepNib } from './shapes.js';

export const line = {
  options: ['size', 'symmetry'],
  usesColor: true,
  begin:
    (draft, { color, size }, origin) =>
    (peg) => {
      draft.clear();
      sweepNib(origin, peg, size, (y, left, right) => draft.paintRow(y, left, right, color));
      return { extent: boxBetween(origin, peg) };
    },
};
