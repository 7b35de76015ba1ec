// The legend: a swatch, the full code, the name and the count of each color, in columns.
import { colorAt, colorLabel } from '../palettes/index.js';
import { cellCode } from '../palettes/cellCode.js';
import { drawCode } from './drawChart.js';
import { INKS } from './inks.js';

/** The least width of a column whose rows are `rowHeight` tall. */
export const legendColumnWidth = (palette, rowHeight) =>
  rowHeight * (palette.colors[0].name ? 9.5 : 4.5);

function drawItem(pen, color, count, { x, y, width, rowHeight }) {
  const swatch = { x, y: y + rowHeight * 0.1, width: rowHeight * 1.5, height: rowHeight * 0.8 };
  const edge = rowHeight / 32;
  const size = rowHeight * 0.5;
  pen.rect(x - edge, swatch.y - edge, swatch.width + 2 * edge, swatch.height + 2 * edge, INKS.grid);
  pen.rect(x, swatch.y, swatch.width, swatch.height, color.hex);
  drawCode(pen, color, { ...swatch, size: size * 0.9 });

  const line = { y: y + rowHeight / 2, size };
  const countEnd = x + rowHeight * 3.4;
  pen.text(count, { ...line, x: countEnd, maxWidth: rowHeight * 1.7, align: 'right' });
  const label = cellCode(color) === color.code ? color.name : colorLabel(color);
  const maxWidth = width - rowHeight * 4;
  if (label) pen.text(label, { ...line, x: countEnd + rowHeight * 0.3, maxWidth, ink: INKS.muted });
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
