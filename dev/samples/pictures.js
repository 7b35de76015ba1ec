// The sample bead art as pictures of ironed pieces lying on colored paper.
import sharp from 'sharp';
import { colorAt, getPalette } from '../../core/palettes/index.js';
import { EMPTY } from '../../core/pattern/limits.js';
import { sampleBackdrop, samplePattern } from './patterns.js';

const MARGIN_PEGS = 4;

function beadsOf({ cells, width, paletteId }) {
  const palette = getPalette(paletteId);
  return [...cells].flatMap((index, cell) => {
    if (index === EMPTY) return [];
    const center = `cx="${(cell % width) + 0.5}" cy="${Math.floor(cell / width) + 0.5}"`;
    return { center, hex: colorAt(palette, index).hex };
  });
}

function drawPiece(pattern) {
  const beads = beadsOf(pattern);
  const circles = (radius, paint = () => '') =>
    beads.map(({ center, hex }) => `<circle ${center} r="${radius}" ${paint(hex)}/>`).join('');
  return `
    <filter id="soft"><feGaussianBlur stdDeviation="0.4"/></filter>
    <g filter="url(#soft)" opacity="0.28" transform="translate(0.25 0.5)">${circles(0.6)}</g>
    <g stroke="#000" stroke-opacity="0.1" stroke-width="0.04">
      ${circles(0.55, (hex) => `fill="${hex}"`)}
    </g>
    <g fill="#FFF" opacity="0.3" transform="translate(0.03 0.04)">${circles(0.17)}</g>
    <g>${circles(0.16, (hex) => `fill="${hex}"`)}</g>
    <g opacity="0.26">${circles(0.16)}</g>`;
}

/** JPEG bytes. `aspect` is width over height; without it the picture follows the piece's shape. */
export function samplePicture(name, { width = 800, aspect, backdrop = sampleBackdrop(name) } = {}) {
  const pattern = samplePattern(name);
  const leastAcross = pattern.width + 2 * MARGIN_PEGS;
  const leastDown = pattern.height + 2 * MARGIN_PEGS;
  const shape = aspect ?? leastAcross / leastDown;
  const across = Math.max(leastAcross, leastDown * shape);
  const down = across / shape;
  const view = [(pattern.width - across) / 2, (pattern.height - down) / 2, across, down].join(' ');
  const size = `width="${width}" height="${Math.round(width / shape)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${view}">${drawPiece(pattern)}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: backdrop }).jpeg({ quality: 88 }).toBuffer();
}
