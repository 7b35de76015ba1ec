// Recolors or empties the patch under the finger: all pegs of one color joined along their sides.
import { floodFill } from '../pattern/floodFill.js';
import { EMPTY } from '../pattern/limits.js';

export const fill = {
  options: ['erases', 'symmetry'],
  usesColor: true,
  actsOnLift: true,
  begin:
    (draft, { color, erases }) =>
    (peg) => {
      if (!draft.holds(peg)) return;
      const bead = erases ? EMPTY : color;
      for (const { x, y } of draft.reflections(peg)) {
        draft.rewrite((cells) => floodFill(cells, draft.width, y * draft.width + x, bead));
      }
    },
};
