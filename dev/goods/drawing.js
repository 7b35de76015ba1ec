// The pieces that the sample goods are drawn from, as SVG on a 100×100 stage.
import sharp from 'sharp';

export const SIDE = 640;
export const BRIGHTS =
  `#E5383B #F3722C #F9A620 #FFD43B #B5DB3F #43AA5B #1F8A70 #38C6D9 #4D96FF #2B59C3
  #7048C8 #B56BE0 #F25CA2 #FFA8C5 #FFC9A3 #FFF0B3 #C3F0CA #BFE3FF #D9C7FF #FFFFFF #B8BEC6 #C68B59
  #7A4A2B #2A2D34`.split(/\s+/);
export const PASTELS = ['#FFA8C5', '#FFC9A3', '#FFE98A', '#A9E6B8', '#A5D4FF', '#CDB6FF'];

export const times = (count, draw) => Array.from({ length: count }, (_, i) => draw(i)).join('');

export const grid = (across, down, draw) =>
  times(across * down, (i) => draw(i % across, Math.floor(i / across), i));

export const box = (x, y, width, height, radius, paint) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" ${paint}/>`;

export const dot = (x, y, radius, paint) => `<circle cx="${x}" cy="${y}" r="${radius}" ${paint}/>`;

export const placed = (transform, shapes) => `<g transform="${transform}">${shapes}</g>`;

export const raised = (shapes) => `<g filter="url(#shadow)">${shapes}</g>`;

/** The same scatter on every run: from 0 to 1. */
const jitter = (seed) => Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;

const EDGE = 'stroke="#000" stroke-opacity="0.16" stroke-width="0.15"';

export const standingBead = (x, y, radius, hex) =>
  dot(x, y, radius, `fill="${hex}" ${EDGE}`) + dot(x, y, radius * 0.45, 'opacity="0.3"');

function looseBead(x, y, radius, hex, seed) {
  if (jitter(seed) < 0.6) return standingBead(x, y, radius, hex);
  const side = radius * 2;
  return placed(
    `translate(${x} ${y}) rotate(${jitter(seed + 1) * 180})`,
    box(-radius, -radius * 0.9, side, side * 0.9, radius * 0.2, `fill="${hex}" ${EDGE}`) +
      box(-radius, -radius * 0.55, side, radius * 0.4, 0, 'fill="#FFF" opacity="0.3"'),
  );
}

/** A rectangle heaped with loose beads. */
export function heap(x, y, width, height, radius, colors) {
  const [across, down] = [width, height].map((side) => Math.round(side / (radius * 1.75)));
  const at = (start, side, step, steps, seed) =>
    start + radius + ((side - 2 * radius) * (step + jitter(seed) * 0.7)) / (steps - 0.3);
  const beads = grid(across, down, (column, row, i) => {
    const seed = x * 7 + y * 13 + i;
    const hex = colors[Math.floor(jitter(seed + 0.7) * colors.length)];
    const [left, top] = [at(x, width, column, across, seed + 0.2), at(y, height, row, down, seed)];
    return looseBead(left, top, radius, hex, seed + 0.5);
  });
  const bed = (paint) => box(x + 0.4, y + 0.4, width - 0.8, height - 0.8, radius, paint);
  return bed(`fill="${colors[0]}"`) + bed('opacity="0.18"') + beads;
}

/** A few beads spilled along the bottom of the stage. */
export const spill = (colors, y = 90) =>
  raised(
    times(9, (i) =>
      looseBead(
        12 + i * 9 + jitter(i + y) * 6,
        y + jitter(i + 0.3) * 6 - 3,
        1.6,
        colors[(i * 5) % colors.length],
        i + 0.9,
      ),
    ),
  );

/** JPEG bytes of a drawing. `view` is the part of the stage to show, for a close-up. */
export function photograph(shapes, backdrop, view = '0 0 100 100') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="${view}">
    <filter id="shadow" filterUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <feDropShadow dx="0.5" dy="1" stdDeviation="0.9" flood-opacity="0.25"/>
    </filter>
    <linearGradient id="steel">
      <stop stop-color="#F1F3F6"/><stop offset="0.55" stop-color="#A9B1BC"/><stop offset="1" stop-color="#DDE1E7"/>
    </linearGradient>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: backdrop }).jpeg({ quality: 88 }).toBuffer();
}
