// A pattern as work to do: its boards, each with one step for each of its colors.
import { countColors, totalBeads } from '../pattern/countColors.js';
import { cutCells } from '../pattern/reframe.js';
import { boardRegions } from '../pattern/regions.js';

/** By color index, a hash of the pegs that the color takes on the board. */
function hashPlaces({ cells, width, height }) {
  const hashes = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = cells[y * width + x];
      const mixed = Math.imul((hashes[index] ?? 0) + (y << 8) + x + 1, 0x9e3779b1);
      hashes[index] = mixed ^ (mixed >>> 15);
    }
  }
  return hashes;
}

/**
 * Each board is a region with its `cells` and its `steps`, `{ index, count, key }`, most beads first.
 * A key stands for those very beads on those very pegs, so an edit unticks only the steps it touches.
 */
export function planBuild(pattern) {
  return boardRegions(pattern).map((region) => {
    const board = { ...region, paletteId: pattern.paletteId, cells: cutCells(pattern, region) };
    const hashes = hashPlaces(board);
    const steps = countColors(board.cells).map(({ index, count }) => ({
      index,
      count,
      key: `${region.number}.${index}.${(hashes[index] >>> 0).toString(36)}`,
    }));
    return { ...board, steps };
  });
}

/** `ticked` is a Set of keys, here and below. */
export function beadsPlaced(boards, ticked) {
  const steps = boards.flatMap((board) => board.steps);
  return {
    placed: totalBeads(steps.filter(({ key }) => ticked.has(key))),
    total: totalBeads(steps),
  };
}

/** The first item after `current` that passes, going round; `current` itself comes last. */
function findOnward(items, current, passes) {
  const start = items.indexOf(current) + 1;
  return [...items.slice(start), ...items.slice(0, start)].find(passes);
}

export const nextStep = (board, ticked, current) =>
  findOnward(board.steps, current, ({ key }) => !ticked.has(key));

export const nextBoard = (boards, ticked, current) =>
  findOnward(boards, current, (board) => nextStep(board, ticked));
