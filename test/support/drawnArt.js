// Pictures of each kind that the converter meets, drawn in code for its tests and benchmark.
import sharp from 'sharp';
import { readPicture } from '../../scripts/pictures/readPicture.js';

/** Decoded pixels of SVG `shapes` on a 100 × 100 canvas, by way of a JPEG if given a `quality`. */
export async function drawArt(shapes, { size = 400, height = size, view, ground, quality } = {}) {
  const backdrop = ground ? `<rect width="100%" height="100%" fill="${ground}"/>` : '';
  const viewBox = `0 0 ${view ?? '100 100'}`;
  const svg = `<svg width="${size}" height="${height}" viewBox="${viewBox}">${backdrop}${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  return readPicture(await (quality ? image.jpeg({ quality }) : image.png()).toBuffer());
}

export const shading = (from, to) =>
  `<linearGradient id="shade"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
   </linearGradient><rect width="100" height="100" fill="url(#shade)"/>`;

/** Soft shapes under a mottled grain: what a photograph is to the converter. */
export const scenery = (seed = 1) => `${shading('#5B8CC8', '#E8D9B8')}
  <path d="M0 62Q30 ${35 + seed * 4} 58 60T100 52V100H0z" fill="#4F6B34"/>
  <path d="M0 84Q50 66 100 88V100H0z" fill="#5A4030"/>
  <circle cx="${20 + seed * 9}" cy="48" r="9" fill="#D8402A"/>
  <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.06" numOctaves="6" seed="${seed}"/></filter>
  <rect width="100" height="100" filter="url(#grain)" opacity="0.55"/>`;

export const CAT_INKS = { line: '#111111', fur: '#FFFFFF', nose: '#F48FB1' };

export const outlinedCat = (lineWidth = 0.8) => `
  <path d="M20 42L22 14L40 29Q50 26 60 29L78 14L80 42Q94 84 50 86Q6 84 20 42z" fill="${CAT_INKS.fur}"
    stroke="${CAT_INKS.line}" stroke-width="${lineWidth}" stroke-linejoin="round"/>
  <circle cx="36" cy="52" r="3.5" fill="${CAT_INKS.line}"/>
  <circle cx="64" cy="52" r="3.5" fill="${CAT_INKS.line}"/>
  <path d="M45 61h10l-5 7z" fill="${CAT_INKS.nose}"/>`;

export const BALLOON_INKS = ['#DD2E44', '#FFCC4D', '#3B88C3', '#31373D', '#99AAB5'];

export const balloon = `
  <path d="M38 70h24l-5 14H43z" fill="${BALLOON_INKS[4]}"/>
  <rect x="41" y="83" width="18" height="12" rx="3" fill="${BALLOON_INKS[3]}"/>
  ${[34, 22, 9].map((rx, i) => `<ellipse cx="50" cy="39" rx="${rx}" ry="35" fill="${BALLOON_INKS[i]}"/>`).join('')}`;

export const FISH_INKS = { k: '#1D2B53', b: '#29ADFF', w: '#FFF1E8', o: '#FFA300', r: '#FF004D' };

export const FISH = [
  '.....kkkk.......',
  '....kooook......',
  '...kkkkkkkk...kk',
  '..kbbbbbbbbk.kok',
  '.kbwwbbrbbbbkook',
  'kbbwkbbbrbbbbook',
  'kbbbbbbbrbbbbok.',
  'krbbbbbrbbbbkook',
  '.kwwwbbbbbbk.kok',
  '..kwwwwwwwk...kk',
  '...kkkkokk......',
  '.......kk.......',
];

/** Rows of ink letters, enlarged, with a margin in pixels and optionally ruling and shapes `around` it. */
export function drawSprite(
  rows,
  inks,
  { scale = 1, margin = 0, ruling, around = '', ...options } = {},
) {
  const at = (cell) => margin + Math.round(cell * scale);
  const [right, bottom] = [at(rows[0].length), at(rows.length)];
  const box = (x, y, toX, toY, fill) =>
    `<rect x="${x}" y="${y}" width="${toX - x}" height="${toY - y}" fill="${fill}"/>`;
  const shapes = rows.flatMap((row, y) =>
    [...row].map((ink, x) => box(at(x), at(y), at(x + 1), at(y + 1), inks[ink] ?? 'none')),
  );
  for (let x = 0; ruling && at(x) <= right; x++) {
    shapes.push(box(at(x), margin, at(x) + 1, bottom, ruling));
  }
  for (let y = 0; ruling && at(y) <= bottom; y++) {
    shapes.push(box(margin, at(y), right, at(y) + 1, ruling));
  }
  const [size, height] = [right + margin, bottom + margin];
  return drawArt(around + shapes.join(''), { size, height, view: `${size} ${height}`, ...options });
}
