// The pixel-art style: one bead for each pixel of the art, however it was enlarged.
import sharp from 'sharp';
import { beadFor, beadsIn, convert, paint } from '../../../test/support/conversions.js';
import { drawArt, drawSprite, FISH, FISH_INKS, scenery } from '../../../test/support/drawnArt.js';

const SKY = '#B8E8C0';

/** The result in the fish's letters, each bead named by the first place that it appears. */
function spell({ width, cells }) {
  const wanted = FISH.join('');
  const letters = new Map([[0, '.']]);
  const text = Array.from(cells, (index, i) => {
    if (!letters.has(index)) {
      letters.set(index, [...letters.values()].includes(wanted[i]) ? '?' : wanted[i]);
    }
    return letters.get(index);
  }).join('');
  return text.match(new RegExp(`.{${width}}`, 'g'));
}

test.each([
  ['at its own size', { margin: 1 }],
  ['doubled', { scale: 2, margin: 2 }],
  ['2.5 times', { scale: 2.5, margin: 9 }],
  ['on magenta', { scale: 4, margin: 4, ground: '#FF00FF' }],
  ['at a fractional scale with margins', { scale: 7.37, margin: 31, ground: SKY }],
  ['as a JPEG screenshot', { scale: 21.6, margin: 47, ground: SKY, quality: 75 }],
  ['as a small, poor JPEG', { scale: 9, margin: 13, ground: SKY, quality: 55 }],
  ['with black ruling', { scale: 10, ground: SKY, ruling: '#000000' }],
  ['ruled, as a JPEG', { scale: 14.5, margin: 20, ground: SKY, ruling: '#888888', quality: 80 }],
])('a sprite %s comes out cell for cell', async (_, options) => {
  const result = convert(await drawSprite(FISH, FISH_INKS, options), { removeBackground: true });
  expect(result).toMatchObject({ style: 'pixel', widthSetBy: 'grid', grid: { found: true } });
  expect(spell(result)).toEqual(FISH);
  const { scale = 1, margin = 0 } = options;
  expect(Math.abs(result.sourceRect.x - margin)).toBeLessThan(1);
  expect(Math.abs(result.sourceRect.width - 16 * scale)).toBeLessThan(1);
});

test('a sprite is found among the bars, frame and caption of a screenshot', async () => {
  const letters = Array.from({ length: 24 }, (_, i) => `M${40 + i * 9 + (i % 4)} 262v16`);
  const around = `<rect width="100%" height="37" fill="#333333"/>
    <path d="M9 47h318v240H9z${letters.join('')}" fill="none" stroke="#000000" stroke-width="3"/>`;
  const options = { scale: 11.3, margin: 80, ground: SKY, quality: 80, around };
  const result = convert(await drawSprite(FISH, FISH_INKS, options), { removeBackground: true });
  expect(spell(result)).toEqual(FISH);
});

test('shades that share a nearest bead still get a bead each', async () => {
  const inks = { ...FISH_INKS, b: '#00FF00', r: '#00F400' };
  expect(beadFor(inks.b)).toBe(beadFor(inks.r));
  const picture = await drawSprite(FISH, inks, { scale: 6 });
  expect(spell(convert(picture))).toEqual(FISH);
  expect(beadsIn(convert(picture, { maxColors: 3 }))).toHaveLength(3);
});

test('a JPEG of three pixels a cell keeps hues of like brightness apart', async () => {
  const inks = { ...FISH_INKS, b: '#3080F0', o: '#30A040' };
  const picture = await drawSprite(FISH, inks, { scale: 3, margin: 9, ground: SKY, quality: 85 });
  const { width, cells } = convert(picture, { removeBackground: true });
  const beadOf = (letters) => cells[FISH.join('').indexOf(letters) + 2];
  expect(width).toBe(16);
  expect(beadOf('oooo')).not.toBe(beadOf('bbbbbbbb'));
});

test('the grid can be corrected', async () => {
  const picture = await drawSprite(FISH, FISH_INKS, { scale: 8 });
  const found = convert(picture);
  const doubled = convert(picture, { grid: { ...found.grid, columns: 32 } });
  expect(doubled.grid).toMatchObject({ columns: 32, rows: 12 });
  expect(doubled.cells.filter((_, i) => i % 2)).toEqual(found.cells);
  expect(convert(picture, { grid: { ...found.grid, shiftX: 0.25 } }).sourceRect.x).toBeCloseTo(2);
});

test('a sprite enlarged with smoothing has its grid found when pixel art is asked for', async () => {
  const { data, ...size } = await drawSprite(FISH, FISH_INKS, { margin: 2, ground: SKY });
  const enlarged = { width: 190, height: 152 };
  const smoothed = await sharp(data, { raw: { ...size, channels: 4 } })
    .resize({ ...enlarged, kernel: 'linear' })
    .raw()
    .toBuffer();
  const result = convert({ ...enlarged, data: smoothed }, { style: 'pixel', maxColors: 6 });
  const wanted = convert({ ...size, data });
  const shapeOf = ({ cells }) => Array.from(cells, (index) => cells.indexOf(index));
  expect(shapeOf(result)).toEqual(shapeOf(wanted));
});

test('a cut-out sprite at its own size may have hundreds of shades', () => {
  const orb = paint(32, 32, (x, y) => [
    8 * x,
    8 * y,
    90,
    Math.hypot(x - 16, y - 16) < 12 ? 255 : 0,
  ]);
  expect(convert(orb)).toMatchObject({ style: 'pixel', width: 32 });
});

test('a picture with no grid is read at the width asked for', async () => {
  const result = convert(await drawArt(scenery()), { style: 'pixel', width: 30 });
  expect(result).toMatchObject({ width: 30, widthSetBy: null, grid: { found: false } });
});

test.each([
  ['two halves', (x) => x < 80],
  ['a cross', (x, y) => Math.abs(x - 80) < 16 || Math.abs(y - 80) < 16],
  ['a disc with a hard edge', (x, y) => Math.hypot(x - 80, y - 80) < 16],
  ['chequers', (x, y) => ((x / 20) ^ (y / 20)) & 1],
])('%s in red and white is not taken for pixel art', (_, isRed) => {
  const picture = paint(160, 160, (x, y) =>
    isRed(x, y) ? [220, 0, 0, 255] : [255, 255, 255, 255],
  );
  const result = convert(picture, { width: 40, maxColors: 2 });
  expect(result.width).toBe(40);
  expect(beadsIn(result)).toHaveLength(2);
});

test('a small icon with soft edges and few colors is a cartoon', async () => {
  const box =
    '<rect x="17" y="17" width="66" height="66" fill="#92D3F5" stroke="#000" stroke-width="2.7"/>';
  expect(convert(await drawArt(box, { size: 100 })).style).toBe('cartoon');
});
