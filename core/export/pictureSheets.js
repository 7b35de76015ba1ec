// The PNG export, laid out in pixels. A sheet is `{ width, height, draw(pen) }`.
import { cellCode } from '../palettes/cellCode.js';
import { getPalette } from '../palettes/index.js';
import { boardGrid } from '../pattern/boards.js';
import { countColors } from '../pattern/countColors.js';
import { cutCells } from '../pattern/reframe.js';
import { splitRegion, wholeRegion } from '../pattern/regions.js';
import { drawChart } from './drawChart.js';
import { drawLegend, legendColumnWidth } from './drawLegend.js';
import { drawOverview } from './drawOverview.js';
import { describeBeads, describeSpan, describeWhole, drawHeading, joinFacts } from './heading.js';

// The least texture size among phones; a gallery may fail to show anything larger.
export const MAX_SIDE = 4096;
const MAX_CELL = 56;
const CHART_SIDE = 1300;
const OVERVIEW_SIDE = 1000;
const MIN_CONTENT_WIDTH = 900;
const MARGIN = 48;
const GUTTER = 40;
const TITLE_SIZE = 48;
const TOP = MARGIN + TITLE_SIZE * 2.5;
const GAP = 24;
const LEGEND_ROW = 42;
// The sheet is widened rather than let its legend grow past this.
const MAX_LEGEND_ROWS = 20;

/** The smallest cell in which each of the palette's codes still reads. */
const leastCellFor = ({ paletteId }) =>
  getPalette(paletteId).colors.some((color) => cellCode(color).length > 3) ? 24 : 21;

function layOutSheet({ pattern, heading, legend, body }, options) {
  const palette = getPalette(pattern.paletteId);
  const columnWidth = legendColumnWidth(palette, LEGEND_ROW);
  const legendWidth = Math.ceil(legend.length / MAX_LEGEND_ROWS) * columnWidth;
  const width = Math.max(MIN_CONTENT_WIDTH, body.width, legendWidth);
  const legendRows = Math.ceil(legend.length / Math.floor(width / columnWidth));
  const legendTop = TOP + body.height + GAP;
  return {
    width: width + 2 * MARGIN,
    height: legendTop + legendRows * LEGEND_ROW + MARGIN,
    draw(pen) {
      drawHeading(pen, heading, { x: MARGIN, y: MARGIN, width, size: TITLE_SIZE });
      body.draw(pen, MARGIN + Math.floor((width - body.width) / 2), TOP);
      const place = { x: MARGIN, y: legendTop, width, rowHeight: LEGEND_ROW };
      drawLegend(pen, legend, { ...options, ...place, palette });
    },
  };
}

const chartOf = (pattern, region, cell) => ({
  width: region.width * cell + 2 * GUTTER,
  height: region.height * cell + 2 * GUTTER,
  draw: (pen, x, y) =>
    drawChart(pen, pattern, region, {
      x: x + GUTTER,
      y: y + GUTTER,
      cell,
      gutter: GUTTER,
      hairline: 1,
    }),
});

function overviewOf(pattern, parts) {
  const cell = Math.ceil(OVERVIEW_SIDE / Math.max(pattern.width, pattern.height));
  return {
    width: pattern.width * cell,
    height: pattern.height * cell + GAP,
    draw: (pen, x, y) => drawOverview(pen, pattern, parts, { x, y, cell, hairline: 1 }),
  };
}

/** Cuts along board seams, into as few and as even parts as fit. */
function splitByBoard(pattern, cell) {
  const { pegs } = boardGrid(pattern);
  const span = (length, room) => {
    const boards = Math.ceil(length / pegs);
    const fitting = Math.floor((room - 2 * GUTTER) / cell);
    const parts = length <= fitting ? 1 : Math.ceil(boards / Math.floor(fitting / pegs));
    return Math.ceil(boards / parts) * pegs;
  };
  return splitRegion(
    wholeRegion(pattern),
    span(pattern.width, MAX_SIDE - 2 * MARGIN),
    span(pattern.height, MAX_SIDE - TOP - GAP - MAX_LEGEND_ROWS * LEGEND_ROW - MARGIN),
  );
}

/** One sheet where that fits; otherwise an overview, then a sheet for each part with beads. */
export function pictureSheets(pattern, options) {
  const { title } = pattern;
  const legend = countColors(pattern.cells);
  const whole = {
    pattern,
    legend,
    heading: { title, facts: describeWhole(pattern, legend, options) },
  };
  const roomy = Math.floor(CHART_SIDE / Math.max(pattern.width, pattern.height));
  const cell = Math.max(leastCellFor(pattern), Math.min(MAX_CELL, roomy));
  const single = layOutSheet(
    { ...whole, body: chartOf(pattern, wholeRegion(pattern), cell) },
    options,
  );
  if (Math.max(single.width, single.height) <= MAX_SIDE) return [single];

  let count = 0;
  const parts = splitByBoard(pattern, cell).map((region) => {
    const own = countColors(cutCells(pattern, region));
    return { ...region, legend: own, number: own.length ? ++count : null };
  });
  const sheetOf = (part) => {
    const heading = {
      title,
      part: options.t('export.sheet.part', { number: part.number, total: count }),
      facts: joinFacts([describeSpan(part, options), describeBeads(pattern, part.legend, options)]),
    };
    return { pattern, heading, legend: part.legend, body: chartOf(pattern, part, cell) };
  };
  return [
    { ...whole, body: overviewOf(pattern, parts) },
    ...parts.filter((part) => part.number).map(sheetOf),
  ].map((content) => layOutSheet(content, options));
}
