// Lines and ellipses on a grid of pegs, a row at a time.

/** The box with these two pegs at opposite corners. */
export const boxBetween = (a, b) => ({
  x: Math.min(a.x, b.x),
  y: Math.min(a.y, b.y),
  width: Math.abs(a.x - b.x) + 1,
  height: Math.abs(a.y - b.y) + 1,
});

/** For each row of a box, how many pegs at either end lie outside the ellipse that fills it. */
export function ellipseInsets(width, height) {
  const insets = [];
  for (let row = 0; row < height; row++) {
    // The middle rows always reach the sides, and the end rows always hold a bead.
    const fromMiddle = Math.abs(2 * row + 1 - height);
    const reach = fromMiddle <= 1 ? 1 : Math.sqrt(1 - (fromMiddle / height) ** 2);
    insets.push(Math.min(Math.round((width / 2) * (1 - reach)), (width - 1) >> 1));
  }
  return insets;
}

/** Calls `visit(y, left, right)` once for each row that a round nib covers between two pegs. */
export function sweepNib(from, to, size, visit) {
  const insets = ellipseInsets(size, size);
  const radius = (size - 1) >> 1;
  const box = boxBetween(from, to);
  const lefts = new Array(box.height + size - 1).fill(box.x + box.width + size);
  const rights = new Array(lefts.length).fill(box.x - size);
  const steps = Math.max(box.width, box.height) - 1;
  for (let step = 0; step <= steps; step++) {
    const share = steps ? step / steps : 0;
    const nibLeft = Math.round(from.x + (to.x - from.x) * share) - radius;
    const nibTop = Math.round(from.y + (to.y - from.y) * share) - box.y;
    for (let row = 0; row < size; row++) {
      const left = nibLeft + insets[row];
      const right = nibLeft + size - 1 - insets[row];
      if (left < lefts[nibTop + row]) lefts[nibTop + row] = left;
      if (right > rights[nibTop + row]) rights[nibTop + row] = right;
    }
  }
  lefts.forEach((left, row) => visit(box.y - radius + row, left, rights[row]));
}

/** A `follow` function for freehand tools: it joins each peg to the one before. */
export function followWithNib(origin, size, visit) {
  let last = origin;
  return (peg) => {
    sweepNib(last, peg, size, visit);
    last = peg;
  };
}

/** A `follow` function for shapes dragged out from a corner, given each row's inset in the box. */
export function followWithShape(draft, { color, filled }, origin, insetsOf) {
  return (peg) => {
    const box = boxBetween(origin, peg);
    const insets = insetsOf(box.width, box.height);
    const right = box.x + box.width - 1;
    draft.clear();
    insets.forEach((inset, row) => {
      const y = box.y + row;
      if (filled || row === 0 || row === box.height - 1) {
        draft.paintRow(y, box.x + inset, right - inset, color);
        return;
      }
      // The outline reaches inwards until it meets the rows above and below.
      const inner = Math.max(inset, insets[row - 1] - 1, insets[row + 1] - 1);
      draft.paintRow(y, box.x + inset, box.x + inner, color);
      draft.paintRow(y, right - inner, right - inset, color);
    });
    return { extent: box };
  };
}
