// A region of a pattern as a chart: a code in each cell, grid, board seams and peg numbers.
// Everything here draws with a pen, which is Skia for a picture and PDF operators for a print.
import { hexToLab } from '../color/index.js';
import { cellCode } from '../palettes/cellCode.js';
import { colorAt, getPalette } from '../palettes/index.js';
import { boardGrid } from '../pattern/boards.js';
import { EMPTY } from '../pattern/limits.js';
import { cutCells } from '../pattern/reframe.js';
import { INKS } from './inks.js';

const GUIDE_EVERY = 5;

export function drawCode(pen, color, { x, y, width, height, size }) {
  pen.text(cellCode(color), {
    x: x + width / 2,
    y: y + height / 2,
    size,
    maxWidth: width * 0.84,
    align: 'center',
    ink: hexToLab(color.hex).l > 50 ? '#000000' : '#FFFFFF',
  });
}

function drawCell(pen, color, cell) {
  pen.rect(0, 0, cell, cell, color?.hex ?? INKS.emptyPeg);
  if (color) drawCode(pen, color, { x: 0, y: 0, width: cell, height: cell, size: cell * 0.42 });
  else pen.dot(cell / 2, cell / 2, cell * 0.08, INKS.peg);
}

function drawLines(pen, region, { x, y, cell }, { isAt, thickness, ink }) {
  const [width, height] = [region.width * cell + thickness, region.height * cell + thickness];
  const [left, top] = [x - thickness / 2, y - thickness / 2];
  for (let column = 0; column <= region.width; column++) {
    if (!isAt(region.x + column, 'width')) continue;
    pen.rect(left + column * cell, top, thickness, height, ink);
  }
  for (let row = 0; row <= region.height; row++) {
    if (!isAt(region.y + row, 'height')) continue;
    pen.rect(left, top + row * cell, width, thickness, ink);
  }
}

function drawNumbers(pen, region, { x, y, cell, gutter }) {
  const number = (value, place) =>
    pen.text(String(value), {
      ...place,
      size: Math.min(cell * 0.46, gutter * 0.45),
      maxWidth: cell * 0.86,
      align: 'center',
      ink: value % GUIDE_EVERY ? INKS.muted : INKS.text,
    });
  for (let column = 0; column < region.width; column++) {
    for (const side of [-gutter / 2, region.height * cell + gutter / 2]) {
      number(region.x + column + 1, { x: x + (column + 0.5) * cell, y: y + side });
    }
  }
  for (let row = 0; row < region.height; row++) {
    for (const side of [-gutter / 2, region.width * cell + gutter / 2]) {
      number(region.y + row + 1, { x: x + side, y: y + (row + 0.5) * cell });
    }
  }
}

/** `place` has the first cell's corner, the `cell` size, the `gutter` for numbers and a `hairline`. */
export function drawChart(pen, pattern, region, place) {
  const palette = getPalette(pattern.paletteId);
  const { x, y, cell, hairline } = place;
  pen.grid({ x, y, cell, columns: region.width, cells: cutCells(pattern, region) }, (own, index) =>
    drawCell(own, index === EMPTY ? null : colorAt(palette, index), cell),
  );
  const { pegs } = boardGrid(pattern);
  const isGuide = (peg, side) => peg % GUIDE_EVERY === 0 || peg === pattern[side];
  const isSeam = (peg, side) => peg % pegs === 0 && peg > 0 && peg < pattern[side];
  const lines = [
    { isAt: () => true, thickness: hairline, ink: INKS.grid },
    { isAt: isGuide, thickness: hairline * 2, ink: INKS.guide },
    { isAt: isSeam, thickness: hairline * 5, ink: INKS.paper },
    { isAt: isSeam, thickness: hairline * 3, ink: INKS.seam },
  ];
  for (const kind of lines) drawLines(pen, region, place, kind);
  drawNumbers(pen, region, place);
}
