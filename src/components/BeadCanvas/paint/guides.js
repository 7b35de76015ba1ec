// Lines over the beads: counting lines, board seams, mirror axes and the selection.
import { middleOf, rectInPoints } from '../camera.js';
import { grow, overlap } from './pen.js';

// Counting lines closer than this many points would only veil the picture.
const CLOSEST_LINES = 14;

function paintLattice(pen, { camera, grid, area }, every, color, width) {
  'worklet';
  const shown = overlap(rectInPoints(camera, grid), area);
  const right = shown.x + shown.width;
  const bottom = shown.y + shown.height;
  for (let peg = every; peg < Math.max(grid.width, grid.height); peg += every) {
    const x = camera.x + peg * camera.scale;
    const y = camera.y + peg * camera.scale;
    if (peg < grid.width && x > shown.x && x < right) pen.line(x, shown.y, x, bottom, color, width);
    if (peg < grid.height && y > shown.y && y < bottom)
      pen.line(shown.x, y, right, y, color, width);
  }
}

function paintMirrorLines(pen, { camera, grid, area, guides, ink }) {
  'worklet';
  const board = rectInPoints(camera, grid);
  const { x, y, width, height } = overlap(board, area);
  const middle = middleOf(board);
  pen.dashed(() => {
    if (guides.leftRight) pen.line(middle.x, y, middle.x, y + height, ink.accent, 1.5);
    if (guides.upDown) pen.line(x, middle.y, x + width, middle.y, ink.accent, 1.5);
  });
}

export function paintGuides(pen, scene) {
  'worklet';
  const { camera, guides, ink } = scene;
  if (guides.boldEvery * camera.scale >= CLOSEST_LINES) {
    paintLattice(pen, scene, guides.boldEvery, guides.onChart ? ink.chartLine : ink.line, 1);
  }
  if (guides.boardPegs)
    paintLattice(pen, scene, guides.boardPegs, ink.guide, camera.scale < 4 ? 1 : 1.5);
  if (guides.leftRight || guides.upDown) paintMirrorLines(pen, scene);
}

export function paintSelection(pen, { camera, area, selection, ink }) {
  'worklet';
  const rect = overlap(rectInPoints(camera, selection), grow(area, 4));
  pen.frame(rect, 0, ink.halo, 3);
  pen.dashed(() => pen.frame(rect, 0, ink.text, 1.5));
}
