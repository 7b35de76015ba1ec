// The cartoon style: recognised, free of blends, with whole outlines and small dots.
import { beadFor, beadsIn, cellAt, convert } from '../../../test/support/conversions.js';
import {
  balloon,
  BALLOON_INKS,
  CAT_INKS,
  drawArt,
  outlinedCat,
  scenery,
} from '../../../test/support/drawnArt.js';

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
