// Drags out a selection, or moves the beads of the one that the finger landed in.
import { clamp } from '../clamp.js';
import { clipToBoard } from '../pattern/reframe.js';
import { cellsWithSelection, liftSelection } from '../pattern/selection.js';
import { boxBetween } from './shapes.js';

const isInside = ({ x, y }, box) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

function beginMoving(draft, selection, origin) {
  const lifted = liftSelection(draft.pattern, selection);
  return (peg) => {
    // One row and column stay on the board, so that it can always be dragged back.
    const x = clamp(lifted.x + peg.x - origin.x, 1 - lifted.width, draft.width - 1);
    const y = clamp(lifted.y + peg.y - origin.y, 1 - lifted.height, draft.height - 1);
    const moved = { ...lifted, x, y };
    draft.rewrite((cells) => cells.set(cellsWithSelection(draft.pattern, moved)));
    return { selection: moved };
  };
}

function beginMarking(draft, hadSelection, origin) {
  let hasMoved = false;
  return (peg) => {
    hasMoved ||= peg.x !== origin.x || peg.y !== origin.y;
    if (hadSelection && !hasMoved) return { selection: null };
    const box = clipToBoard(boxBetween(origin, peg), draft);
    return { selection: box, extent: box };
  };
}

export const select = {
  options: [],
  begin: (draft, { selection }, origin) =>
    selection && isInside(origin, selection)
      ? beginMoving(draft, selection, origin)
      : beginMarking(draft, Boolean(selection), origin),
};
