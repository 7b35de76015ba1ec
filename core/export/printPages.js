// The true-size print, laid out in points. A page is `{ width, height, draw(pen) }`.
import { getPalette } from '../palettes/index.js';
import { pegPitchMm, sizeInCm } from '../pattern/boards.js';
import { countColors } from '../pattern/countColors.js';
import { cutCells } from '../pattern/reframe.js';
import { boardRegions, splitRegion } from '../pattern/regions.js';
import { drawChart } from './drawChart.js';
import { drawLegend, legendColumnWidth } from './drawLegend.js';
import { drawOverview } from './drawOverview.js';
import { drawRuler, POINTS_PER_MM, RULER_WIDTH } from './drawRuler.js';
import { describeBeads, describeSpan, describeWhole, drawHeading, joinFacts } from './heading.js';
import { INKS } from './inks.js';

export const PAPERS = {
  a4: { width: 210 * POINTS_PER_MM, height: 297 * POINTS_PER_MM },
  letter: { width: 612, height: 792 },
};

// Home printers reach to within 12 mm of the edge.
const MARGIN = 12 * POINTS_PER_MM;
const TITLE_SIZE = 16;
const TOP = MARGIN + TITLE_SIZE * 2.5;
const GUTTER = 14;
const HAIRLINE = 0.25;
const GAP = 10;
const LEGEND_ROW = 16;
const MIN_LEGEND_ROWS = 3;
const FOOTER = 36;
const OVERVIEW_HEIGHT = 420;

function drawFooter(pen, { width, height }, pageLabel, { t }) {
  const y = height - MARGIN - 14;
  const maxWidth = width - 2 * MARGIN - RULER_WIDTH - 24;
  const right = { x: width - MARGIN, size: 7, maxWidth, align: 'right', ink: INKS.muted };
  drawRuler(pen, { x: MARGIN + 2, y });
  pen.text(t('export.sheet.actualSize'), { ...right, y: y - 10, ink: INKS.text });
  pen.text(t('export.sheet.checkRuler'), { ...right, y });
  pen.text(pageLabel, { ...right, y: y + 10 });
}

function overviewOf(pattern, boards, room, options) {
  const { t, formats } = options;
  const legend = countColors(pattern.cells);
  const cell = Math.min(room.width / pattern.width, OVERVIEW_HEIGHT / pattern.height);
  const x = MARGIN + (room.width - pattern.width * cell) / 2;
  const { width, height } = sizeInCm(pattern);
  const size = `${formats.number(width)}×${formats.number(height)} cm`;
  const parts = boards.map((board) => (board.legend.length ? board : { ...board, number: null }));
  return {
    part: t('export.sheet.overview'),
    facts: joinFacts([describeWhole(pattern, legend, options), size]),
    legend,
    height: pattern.height * cell + GAP,
    draw: (pen) => drawOverview(pen, pattern, parts, { x, y: TOP, cell, hairline: HAIRLINE }),
  };
}

const withLegend = (pattern, region) => ({
  ...region,
  legend: countColors(cutCells(pattern, region)),
});

/** One chart for the board, or several even tiles where it is larger than the paper. */
function chartsOf(pattern, board, boardCount, room, options) {
  const { t } = options;
  const cell = pegPitchMm(pattern) * POINTS_PER_MM;
  const span = (pegs, length) =>
    Math.ceil(pegs / Math.ceil(pegs / Math.floor((length - 2 * GUTTER) / cell)));
  const tiles = splitRegion(
    board,
    span(board.width, room.width),
    span(board.height, room.height - GAP - MIN_LEGEND_ROWS * LEGEND_ROW),
  );
  const place = { x: MARGIN + GUTTER, y: TOP + GUTTER, cell, gutter: GUTTER, hairline: HAIRLINE };
  return tiles.map((tile, index) => {
    const { legend } = withLegend(pattern, tile);
    return {
      part: joinFacts([
        t('export.sheet.board', { number: board.number, total: boardCount }),
        tiles.length > 1 && t('export.sheet.part', { number: index + 1, total: tiles.length }),
      ]),
      facts: joinFacts([describeSpan(tile, options), describeBeads(pattern, legend, options)]),
      legend,
      height: tile.height * cell + 2 * GUTTER,
      draw: (pen) => drawChart(pen, pattern, tile, place),
    };
  });
}

/** A legend that is too long for the room under its chart runs on to further pages. */
function runOn(content, columns, room) {
  const capacity = columns * Math.floor((room.height - content.height - GAP) / LEGEND_ROW);
  const rest = { ...content, legend: content.legend.slice(capacity), height: 0, draw: null };
  const first = { ...content, legend: content.legend.slice(0, capacity) };
  return rest.legend.length ? [first, ...runOn(rest, columns, room)] : [first];
}

/** An overview, then a page for each board that has beads. */
export function printPages(pattern, options) {
  const paper = PAPERS[options.paper];
  const palette = getPalette(pattern.paletteId);
  const room = { width: paper.width - 2 * MARGIN, height: paper.height - TOP - FOOTER - MARGIN };
  const columns = Math.floor(room.width / legendColumnWidth(palette, LEGEND_ROW));
  const boards = boardRegions(pattern).map((board) => withLegend(pattern, board));
  const contents = [
    overviewOf(pattern, boards, room, options),
    ...boards
      .filter((board) => board.legend.length)
      .flatMap((board) => chartsOf(pattern, board, boards.length, room, options)),
  ].flatMap((content) => runOn(content, columns, room));

  const across = { x: MARGIN, width: room.width };
  return contents.map((content, index) => ({
    ...paper,
    draw(pen) {
      drawHeading(
        pen,
        { ...content, title: pattern.title },
        { ...across, y: MARGIN, size: TITLE_SIZE },
      );
      content.draw?.(pen);
      const place = { ...across, y: TOP + content.height + GAP, rowHeight: LEGEND_ROW };
      drawLegend(pen, content.legend, { ...options, ...place, palette });
      drawFooter(pen, paper, `${index + 1} / ${contents.length}`, options);
    },
  }));
}
