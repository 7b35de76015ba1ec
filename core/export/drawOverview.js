// The whole pattern in small, with the number of each board or picture that it is cut into.
import { colorAt, getPalette } from '../palettes/index.js';
import { INKS } from './inks.js';

function drawFrame(pen, part, { x, y, cell, edge, ink }) {
  const [left, top] = [x + part.x * cell - edge / 2, y + part.y * cell - edge / 2];
  const [across, down] = [part.width * cell, part.height * cell];
  for (const offset of [0, down]) pen.rect(left, top + offset, across + edge, edge, ink);
  for (const offset of [0, across]) pen.rect(left + offset, top, edge, down + edge, ink);
}

/** `parts` are regions; those with a `number` show it. */
export function drawOverview(pen, pattern, parts, { x, y, cell, hairline }) {
  const palette = getPalette(pattern.paletteId);
  const { width, cells } = pattern;
  // Each cell runs a little under the next, or PDF viewers show white cracks between them.
  pen.grid({ x, y, cell, columns: width, cells }, (own, index) => {
    const color = colorAt(palette, index);
    own.rect(0, 0, cell + hairline, cell + hairline, color?.hex ?? INKS.emptyPeg);
    if (!color) own.dot(cell / 2, cell / 2, cell * 0.16, INKS.peg);
  });

  // White beneath the red lines keeps them in sight on red beads.
  const edge = hairline * 3;
  for (const part of parts) drawFrame(pen, part, { x, y, cell, edge: edge * 2, ink: INKS.paper });
  for (const part of parts) drawFrame(pen, part, { x, y, cell, edge, ink: INKS.seam });

  const radius = hairline * 28;
  for (const part of parts.filter(({ number }) => number && parts.length > 1)) {
    const center = {
      x: x + (part.x + part.width / 2) * cell,
      y: y + (part.y + part.height / 2) * cell,
    };
    pen.dot(center.x, center.y, radius + edge, INKS.paper);
    pen.dot(center.x, center.y, radius, INKS.text);
    pen.text(String(part.number), { ...center, size: radius, align: 'center', ink: INKS.paper });
  }
}
