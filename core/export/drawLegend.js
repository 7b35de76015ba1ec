// The legend: a swatch, the full code, the name and the count of each color, in columns.
import { colorAt, colorLabel } from '../palettes/index.js';
import { cellCode } from '../palettes/cellCode.js';
import { drawCode } from './drawChart.js';
import { INKS } from './inks.js';

/** The least width of a column whose rows are `rowHeight` tall. */
export const legendColumnWidth = (palette, rowHeight) =>
  rowHeight * (palette.colors[0].name ? 9.5 : 4.5);

function drawItem(pen, color, count, { x, y, width, rowHeight }) {
  const swatch = { x, y, width: rowHeight * 1.5, height: rowHeight * 0.84 };
  const edge = rowHeight / 32;
  const size = rowHeight * 0.48;
  const [padding, gap] = [rowHeight * 0.25, rowHeight * 0.5];
  pen.rect(x, y - edge, width - gap, swatch.height + 2 * edge, INKS.emptyPeg);
  pen.rect(x - edge, y - edge, swatch.width + 2 * edge, swatch.height + 2 * edge, INKS.grid);
  pen.rect(x, y, swatch.width, swatch.height, color.hex);
  drawCode(pen, color, { ...swatch, size });

  const line = { y: y + swatch.height / 2, size };
  const [start, end] = [x + swatch.width + padding, x + width - gap - padding];
  const countWidth = rowHeight * 1.8;
  pen.text(count, { ...line, x: end, maxWidth: countWidth, align: 'right' });
  const label = cellCode(color) === color.code ? color.name : colorLabel(color);
  const maxWidth = end - countWidth - start;
  if (label) pen.text(label, { ...line, x: start, size: size * 0.9, maxWidth, ink: INKS.muted });
}

export function drawLegend(pen, legend, { palette, formats, x, y, width, rowHeight }) {
  const columns = Math.floor(width / legendColumnWidth(palette, rowHeight));
  const rows = Math.ceil(legend.length / columns);
  legend.forEach(({ index, count }, place) =>
    drawItem(pen, colorAt(palette, index), formats.number(count), {
      x: x + (Math.floor(place / rows) * width) / columns,
      y: y + (place % rows) * rowHeight,
      width: width / columns,
      rowHeight,
    }),
  );
}
