// The plain rule (average, match, dither, keep the most used) against a slow, direct version of it.
import { differenceCiede2000, lab65 } from 'culori';
import fc from 'fast-check';
import { beadFor, beadsIn, convert, paint } from '../../test/support/conversions.js';
import { drawArt, scenery } from '../../test/support/drawnArt.js';
import { packRgb, rgbToHex } from '../color/index.js';
import { colorAt, getPalette, solidColors } from '../palettes/index.js';
import { averageAreas } from './photo/averageAreas.js';
import { NO_COLOR, toRaster, wholeRect } from './raster.js';
import { finish } from './stages.js';

const PLAIN = { style: 'photo', autoColors: false };

function averageDirectly(picture, width, height) {
  const overlap = (pixel, cell, cells, pixels) =>
    Math.max(
      0,
      Math.min((pixel + 1) * cells, (cell + 1) * pixels) - Math.max(pixel * cells, cell * pixels),
    );
  return Array.from({ length: width * height }, (_, cell) => {
    const sums = [0, 0, 0];
    let total = 0;
    for (let y = 0; y < picture.height; y++) {
      const tall = overlap(y, Math.floor(cell / width), height, picture.height);
      for (let x = 0; tall && x < picture.width; x++) {
        const at = (y * picture.width + x) * 4;
        const weight = tall * overlap(x, cell % width, width, picture.width) * picture.data[at + 3];
        for (const channel of [0, 1, 2]) sums[channel] += weight * picture.data[at + channel];
        total += weight;
      }
    }
    const cover = total / (picture.width * picture.height * 255);
    return { cover, levels: sums.map((sum) => sum / total) };
  });
}

test('a cell is the mean of its pixels, by alpha and by share, or empty if under half covered', () => {
  const side = fc.noBias(fc.integer({ min: 1, max: 70 }));
  const cells = fc.integer({ min: 1, max: 12 });
  const alphas = fc.constantFrom([255], [255, 255, 0], [0, 40, 130, 255, 255]);
  fc.assert(
    fc.property(side, side, cells, cells, alphas, (across, down, width, height, alpha) => {
      const picture = paint(across, down, (x, y) => [
        (x * 37 + y * 11) % 256,
        (x * y * 7) % 256,
        255 - (x % 3),
        alpha[(x * 7 + y * y) % alpha.length],
      ]);
      const layout = { rect: wholeRect(picture), width, height };
      const { colors } = finish(averageAreas(toRaster(picture), layout));
      return averageDirectly(picture, width, height).every(({ cover, levels }, cell) => {
        const rgb = colors[cell];
        if (rgb === NO_COLOR) return cover < 0.5 + 1e-9;
        const isRounded = (level, i) => Math.abs(((rgb >> (16 - 8 * i)) & 255) - level) < 0.500001;
        return cover > 0.5 - 1e-9 && levels.every(isRounded);
      });
    }),
    { numRuns: 150 },
  );
});

test('with automatic colors off, cells are those of the plain rule', async () => {
  const picture = await drawArt(scenery(), { size: 90 });
  const difference = differenceCiede2000();
  const labs = averageDirectly(picture, 20, 20).map(({ levels }) =>
    lab65(rgbToHex(packRgb(...levels.map(Math.round)))),
  );
  const matchAll = (beads) =>
    labs.map((lab) => {
      const errors = beads.map(({ hex }) => difference(lab, hex));
      return beads[errors.indexOf(Math.min(...errors))].index;
    });
  const beads = solidColors(getPalette('hama-midi'));
  const used = beadsIn({ cells: matchAll(beads) });
  expect(used.length).toBeGreaterThan(5);

  const { cells } = convert(picture, { ...PLAIN, paletteId: 'hama-midi', width: 20, maxColors: 5 });
  expect([...cells]).toEqual(
    matchAll(beads.filter(({ index }) => used.slice(0, 5).includes(index))),
  );
});

test('only solid beads are matched unless others are let in', () => {
  const hama = getPalette('hama-midi');
  const white = paint(20, 20, () => [255, 255, 255, 255]);
  const [index] = beadsIn(convert(white, { paletteId: hama.id }));
  expect(colorAt(hama, index)).toMatchObject({ name: 'White', finish: 'solid' });
});

test('a soft edge on transparency leaves no dark rim', () => {
  const disc = paint(120, 120, (x, y) => {
    const alpha = Math.min(255, Math.max(0, (50 - Math.hypot(x - 60, y - 60)) * 16));
    return alpha ? [210, 30, 40, alpha] : [0, 0, 0, 0];
  });
  for (const style of [null, 'photo', 'cartoon']) {
    const result = convert(disc, { style, width: 24 });
    expect(beadsIn(result)).toEqual([beadFor('#D21E28')]);
    expect(result.cells[0]).toBe(0);
  }
});

describe('dithering', () => {
  const [black, white] = [beadFor('#000000'), beadFor('#FFFFFF')];
  const settings = { ...PLAIN, width: 40, dither: true, allowed: [black, white] };
  const grey = paint(40, 40, () => [64, 64, 64, 255]);

  test('keeps the mean tone', () => {
    const whites = convert(grey, settings).cells.filter((index) => index === white);
    expect(whites.length / 1600).toBeCloseTo(0.25, 1);
  });

  test('passes on 7, 3, 5 and 1 sixteenths', () => {
    // The one grey cell becomes black and passes 96 on; white begins at about 120.
    const turnsWhite = (x, y, level) => {
      const picture = paint(10, 2, (i, j) => {
        if (i === 1 && j === 0) return [97, 97, 97, 255];
        return i === x && j === y ? [level, level, level, 255] : [0, 0, 0, 0];
      });
      return convert(picture, { ...settings, width: 10 }).cells[y * 10 + x] === white;
    };
    const threshold = (x, y) => [...Array(130).keys()].find((i) => i > 70 && turnsWhite(x, y, i));
    const received = [threshold(2, 0), threshold(0, 1), threshold(1, 1), threshold(2, 1)].map(
      (level) => threshold(8, 1) - level,
    );
    expect(received).toEqual([42, 18, 30, 6]);
  });

  test('at no strength is no dithering', () => {
    expect(beadsIn(convert(grey, { ...settings, ditherStrength: 0 }))).toEqual([black]);
  });

  test.each([true, false])('does not reach or cross empty pegs (automatic: %s)', (autoColors) => {
    const rightSide = (leftLevel) => {
      const picture = paint(40, 20, (x) =>
        x < 20 ? [leftLevel, leftLevel, leftLevel, 255] : [150, 150, 150, x === 20 ? 0 : 255],
      );
      return convert(picture, { ...settings, autoColors }).cells.filter((_, i) => i % 40 >= 20);
    };
    expect(rightSide(90)).toEqual(rightSide(30));
    expect(rightSide(90).filter((index) => index === 0)).toHaveLength(20);
  });
});
