// Recolors the patch under the finger: all pegs of one color that are joined along their sides.
import { floodFill } from '../pattern/floodFill.js';

export const fill = {
  options: ['symmetry'],
  usesColor: true,
  actsOnLift: true,
  begin:
    (draft, { color }) =>
    (peg) => {
      if (!draft.holds(peg)) return;
      for (const { x, y } of draft.reflections(peg)) {
        draft.rewrite((cells) => floodFill(cells, draft.width, y * draft.width + x, color));
      }
    },
};
