// Rings a design with one row of beads.
import { MAX_HEIGHT, MAX_WIDTH } from './limits.js';
import { beadBounds, reframe } from './reframe.js';

function makeRoom(start, length, size, maxSize) {
  const before = start === 0 && size < maxSize ? 1 : 0;
  const after = start + length === size && size + before < maxSize ? 1 : 0;
  return [-before, size + before + after];
}

/** Fills each empty peg beside a bead. The board grows by a peg on each side that beads touch. */
export function outlinePattern(pattern, color) {
  const bounds = beadBounds(pattern);
  if (!bounds) return pattern;
  const [x, width] = makeRoom(bounds.x, bounds.width, pattern.width, MAX_WIDTH);
  const [y, height] = makeRoom(bounds.y, bounds.height, pattern.height, MAX_HEIGHT);
  const roomy = reframe(pattern, { x, y, width, height });
  const beads = roomy.cells;
  const cells = beads.slice();
  for (let row = 0, i = 0; row < height; row++) {
    for (let column = 0; column < width; column++, i++) {
      if (beads[i]) continue;
      const hasNeighbor =
        (column > 0 && beads[i - 1]) ||
        (column < width - 1 && beads[i + 1]) ||
        (row > 0 && beads[i - width]) ||
        (row < height - 1 && beads[i + width]);
      if (hasNeighbor) cells[i] = color;
    }
  }
  return { ...roomy, cells };
}
