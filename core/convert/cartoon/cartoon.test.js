// The cartoon style: recognised, free of blends, with whole outlines and small dots.
import { beadFor, beadsIn, cellAt, convert, palette } from '../../../test/support/conversions.js';
import {
  balloon,
  BALLOON_INKS,
  CAT_INKS,
  drawArt,
  outlinedCat,
  scenery,
  shading,
} from '../../../test/support/drawnArt.js';
import { colorDifference, hexToLab } from '../../color/index.js';
import { colorAt } from '../../palettes/index.js';

const WHITE = beadFor('#FFFFFF');

/** Whether paint poured on the middle cell would reach the pattern's edge or an empty peg. */
function leaks({ width, height, cells }) {
  const start = Math.floor(height * 0.45) * width + (width >> 1);
  const reached = new Set([start]);
  for (const cell of reached) {
    if (cell % width === 0 || cell % width === width - 1) return true;
    for (const next of [cell - 1, cell + 1, cell - width, cell + width]) {
      if (!cells[next]) return true;
      if (cells[next] === cells[start]) reached.add(next);
    }
  }
  return false;
}

test.each([
  ['on transparency', {}],
  ['as a JPEG', { ground: '#FFFFFF', quality: 85 }],
  ['as a small, poor JPEG', { ground: '#FFFFFF', quality: 50, size: 240 }],
])('flat art %s keeps to its own colors', async (_, options) => {
  const picture = await drawArt(balloon, options);
  const inkCount = BALLOON_INKS.length + (options.ground ? 1 : 0);
  for (const width of [29, 58, 100]) {
    const result = convert(picture, { width });
    expect(result.style).toBe('cartoon');
    expect(beadsIn(result)).toHaveLength(inkCount);
  }
  expect(beadsIn(convert(picture, { style: 'photo' })).length).toBeGreaterThan(inkCount);
});

test('each flat color gets its nearest bead', async () => {
  const used = beadsIn(convert(await drawArt(balloon)));
  expect(new Set(used)).toEqual(new Set(BALLOON_INKS.map(beadFor)));
});

test.each([0.4, 0.8, 2])(
  'an outline %s hundredths thick is unbroken at any width',
  async (line) => {
    const picture = await drawArt(outlinedCat(line), { ground: '#FFFFFF', quality: 70 });
    for (const removeBackground of [false, true]) {
      for (const width of [20, 29, 40, 58, 90]) {
        const result = convert(picture, { width, removeBackground });
        expect([width, leaks(result), result.width]).toEqual([width, false, width]);
        expect(beadsIn(result)).toHaveLength(3);
        expect(beadsIn(result)).toEqual(expect.arrayContaining([WHITE, beadFor(CAT_INKS.nose)]));
      }
    }
  },
);

test('a light line on a dark ground is unbroken too', async () => {
  const ring = '<circle cx="50" cy="50" r="37" fill="none" stroke="#FFF" stroke-width="0.7"/>';
  const result = convert(await drawArt(ring, { ground: '#141428' }), { width: 29 });
  expect(leaks(result)).toBe(false);
  expect(beadsIn(result)).toHaveLength(2);
});

test('a dot smaller than a cell becomes one bead, wherever it falls', async () => {
  for (const at of [50, 51.2, 52.5]) {
    const face = `<circle cx="50" cy="50" r="40" fill="#FFCC4D"/><circle cx="${at}" cy="${at}" r="1.9"/>`;
    const { cells } = convert(await drawArt(face), { width: 20 });
    expect(cells.filter((index) => index === beadFor('#000000'))).toHaveLength(1);
  }
});

test('a photo is taken for a photo, also on a plain ground, but can be made a cartoon', async () => {
  const photo = await drawArt(scenery(), { quality: 85 });
  const inset = `<svg x="25" y="25" width="50" height="50" viewBox="0 0 100 100">${scenery()}</svg>`;
  expect(convert(await drawArt(inset, { ground: '#FFFFFF', quality: 85 })).style).toBe('photo');
  const forced = convert(photo, { style: 'cartoon' });
  expect(forced).toMatchObject({ style: 'cartoon', recognizedStyle: 'photo' });
  expect(cellAt(forced, 29, 48)).not.toBe(cellAt(forced, 29, 20));
});

test.each([100, 140, 200])('flat art in a JPEG of %s pixels is a cartoon', async (size) => {
  const result = convert(await drawArt(balloon, { ground: '#FFFFFF', quality: 65, size }));
  expect(result.style).toBe('cartoon');
  expect(beadsIn(result)).toHaveLength(BALLOON_INKS.length + 1);
});

test('a shape of one color on transparency is a cartoon', async () => {
  const disc = await drawArt('<circle cx="50" cy="50" r="40" fill="#EA596E"/>');
  expect(convert(disc).style).toBe('cartoon');
});

test('a tiny icon with soft edges is not flattened', async () => {
  expect(convert(await drawArt(balloon, { ground: '#FFFFFF', size: 32 })).style).toBe('photo');
});

test('a face with smooth shading is a cartoon, though shading alone is not', async () => {
  const face = `<radialGradient id="skin"><stop offset="0.5" stop-color="#FDE030"/>
    <stop offset="1" stop-color="#F4A223"/></radialGradient><circle cx="50" cy="50" r="45" fill="url(#skin)"/>
    <path d="M35 35v10M65 35v10M30 62q20 20 40 0" fill="none" stroke="#422B0D" stroke-width="6"/>`;
  expect(convert(await drawArt(face)).style).toBe('cartoon');
  expect(convert(await drawArt(shading('#E05050', '#3B88C3'))).style).toBe('photo');
});

test('a polished thing on white, with no grain at all, is a photo', async () => {
  const stops = ['#555', '#EEE', '#888', '#DDD', '#333'].map(
    (color, i) => `<stop offset="${i / 4}" stop-color="${color}"/>`,
  );
  const ring = `<linearGradient id="steel">${stops.join('')}</linearGradient>
    <circle cx="50" cy="50" r="35" fill="none" stroke="url(#steel)" stroke-width="14"/>`;
  const picture = await drawArt(ring, { ground: '#FFFFFF', quality: 90, size: 900 });
  expect(convert(picture).style).toBe('photo');
});

test.each(['#DFDFDF', '#F4ABBA'])('a small JPEG keeps its pale area of %s', async (pale) => {
  const shapes = `<circle cx="50" cy="35" r="28" fill="#DD2E44"/>
    <circle cx="50" cy="78" r="6" fill="${pale}" stroke="#000" stroke-width="3"/>`;
  const result = convert(await drawArt(shapes, { ground: '#FFFFFF', quality: 75, size: 200 }));
  const { hex } = colorAt(palette, cellAt(result, 50, 78));
  expect(colorDifference(hexToLab(hex), hexToLab(pale))).toBeLessThan(6);
});

test('the ripple along an edge makes no beads of a darker ink', async () => {
  const shapes = `<circle cx="50" cy="50" r="44" fill="#DD2E44"/>
    <circle cx="50" cy="70" r="12" fill="#A0041E"/>`;
  const { cells } = convert(await drawArt(shapes, { ground: '#FFFFFF', quality: 60, size: 200 }));
  expect(beadsIn({ cells: cells.slice(0, cells.length / 2) })).toHaveLength(2);
});

test.each([0.5, 1, 1.5])('a small JPEG keeps an outline %s hundredths thick', async (line) => {
  const picture = await drawArt(outlinedCat(line), { ground: '#FFFFFF', quality: 75, size: 200 });
  const broken = [29, 58, 120, 200].filter((width) => leaks(convert(picture, { width })));
  expect(broken).toEqual([]);
});
