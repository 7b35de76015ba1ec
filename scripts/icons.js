// `npm run icons`: draws the bead lark into the app's icon, adaptive icon and logo.
import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND } from '../src/theme/themes.js';

const BEADS = { k: '#1F2328', y: '#FFC828', o: '#F0783C', w: '#FFFFFF', r: '#C83228' };

const LARK = [
  '......kk.......',
  '.....kyok......',
  '....kkoookk....',
  '...koooooook...',
  '...koooowkok...',
  '...kooookkokkk.',
  'kk.koooooooyyyk',
  'krkkoooowwwkkk.',
  'krrorrroowwk...',
  '.krorrrrowwk...',
  '.kkoorrowwwk...',
  '...koooowwk....',
  '....kkkkkk.....',
  '.....y..y......',
  '....yy.yy......',
];

const bead = (hex, x, y) =>
  `<g transform="translate(${x + 0.5} ${y + 0.5})" fill="none">
    <circle r="0.33" stroke="${hex}" stroke-width="0.34"/>
    <circle r="0.485" stroke="#000" stroke-opacity="0.16" stroke-width="0.03"/>
  </g>`;

const beads = LARK.flatMap((row, y) =>
  [...row].map((key, x) => (BEADS[key] ? bead(BEADS[key], x, y) : '')),
);

function draw(name, { pixels, margin, corner }) {
  const side = LARK.length + 2 * margin;
  const tile =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${side * corner}" fill="${BRAND.tile}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    ${tile}<g transform="translate(${margin} ${margin})">${beads.join('')}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (corner === 0) picture.removeAlpha();
  return picture.png({ compressionLevel: 9 }).toFile(join(import.meta.dirname, '../assets', name));
}

await draw('icon.png', { pixels: 1024, margin: 2.5, corner: 0 });
// Android may mask an adaptive icon down to the middle 61%.
await draw('adaptive-icon.png', { pixels: 1024, margin: 6.5 });
await draw('logo.png', { pixels: 512, margin: 2.5, corner: 0.22 });
