// Changes every bead of the touched color, wherever it lies, to the drawing color.
import { EMPTY } from '../pattern/limits.js';
import { replaceColor } from '../pattern/recolor.js';

export const replace = {
  options: [],
  usesColor: true,
  actsOnLift: true,
  begin:
    (draft, { color }) =>
    (peg) => {
      if (!draft.holds(peg) || draft.colorAt(peg) === EMPTY) return;
      const replaced = replaceColor(draft.pattern, draft.colorAt(peg), color);
      draft.rewrite((cells) => cells.set(replaced.cells));
    },
};
