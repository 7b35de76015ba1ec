// The converter as a screen uses it: sizes, color choices, remembered stages and dropped runs.
import fc from 'fast-check';
import {
  beadFor,
  beadsIn,
  cellAt,
  convert,
  paint,
  palette,
} from '../../test/support/conversions.js';
import { drawArt, scenery, shading } from '../../test/support/drawnArt.js';
import { hexToLab } from '../color/index.js';
import { colorAt, getPalette, KITS } from '../palettes/index.js';
import { allowedIndexes, createConverter, finish, LIMITS, STYLES, workingSize } from './index.js';

const photo = await drawArt(scenery(), { size: 240 });
const labOf = (index) => hexToLab(colorAt(palette, index).hex);
const ramp = (width, height) => paint(width, height, (x, y) => [(y * 255) / height, 90, x, 255]);

describe('sizes', () => {
  test('a large photo is brought down to about a megapixel, and a sprite is left alone', () => {
    expect(workingSize({ width: 8000, height: 6000 })).toEqual({ width: 1182, height: 887 });
    expect(workingSize({ width: 2, height: 30000 })).toEqual({ width: 1, height: 4096 });
    expect(workingSize({ width: 16, height: 16 })).toEqual({ width: 16, height: 16 });
  });

  test('a tall picture has its width held down, and says why', () => {
    expect(convert(ramp(20, 800))).toMatchObject({
      width: 10,
      height: 400,
      maxWidth: 10,
      widthSetBy: 'height',
    });
    expect(convert(ramp(90, 60))).toMatchObject({ width: 58, height: 39, widthSetBy: null });
  });

  test.each([
    [1, 29, 19],
    [2, 44, 29],
    [6, 87, 58],
  ])('%i boards hold %i × %i', (boardCount, width, height) => {
    expect(convert(ramp(90, 60), { boardCount })).toMatchObject({
      width,
      height,
      widthSetBy: 'boards',
    });
  });
});

describe('automatic colors', () => {
  test('keep a red subject that the most-used rule loses to two whites', async () => {
    const disc = `${shading('#DCDCDC', '#FFFFFF')}<circle cx="50" cy="50" r="16" fill="#D21E28"/>`;
    const picture = await drawArt(disc, { quality: 85 });
    const settings = { style: 'photo', width: 40, maxColors: 2 };
    const red = beadFor('#D21E28');
    expect(beadsIn(convert(picture, { ...settings, autoColors: false }))).not.toContain(red);
    for (const style of ['photo', null]) {
      const [ground, subject] = beadsIn(convert(picture, { ...settings, style }));
      expect(subject).toBe(red);
      expect(labOf(ground).l).toBeGreaterThan(88);
    }
  });

  test('keep eyes of one bead each', async () => {
    const eye = (x) => `<rect x="${x}" y="40" width="2" height="2" fill="#2060E0"/>`;
    const face = await drawArt(shading('#A8683C', '#F8DCC0') + eye(34) + eye(64));
    const result = convert(face, { style: 'photo', width: 50, maxColors: 5 });
    expect(cellAt(result, 35, 41)).toBe(beadFor('#2060E0'));
  });
});

describe.each([true, false])('choosing colors (automatic: %s)', (autoColors) => {
  const converter = createConverter(photo);
  const run = (settings) =>
    finish(converter.run({ width: 30, maxColors: 6, autoColors, ...settings }));

  test('a color left out is replaced, and taking that back restores the cells', () => {
    const before = run();
    const [most] = beadsIn(before);
    const without = beadsIn(run({ leftOut: [most] }));
    expect(without).not.toContain(most);
    expect(without).toHaveLength(6);
    expect(run().cells).toEqual(before.cells);
  });

  test('a swap changes that color only', () => {
    const before = run();
    const [most] = beadsIn(before);
    const swapped = before.cells.map((index) => (index === most ? 200 : index));
    expect(run({ swaps: { [most]: 200 } }).cells).toEqual(swapped);
  });

  test('a kept color outlasts a lower limit', () => {
    const few = beadsIn(run({ maxColors: 2 }));
    const dropped = beadsIn(run()).findLast((index) => !few.includes(index));
    const withKept = beadsIn(run({ maxColors: 2, kept: [dropped] }));
    expect(withKept).toContain(dropped);
    expect(withKept).toHaveLength(2);
  });

  test('a kit limits the beads, and an empty choice is refused', () => {
    const [{ codes }] = KITS;
    const used = beadsIn(run({ allowed: allowedIndexes(palette.id, { codes }) }));
    expect(codes).toEqual(expect.arrayContaining(used.map((i) => colorAt(palette, i).code)));
    expect(() => run({ allowed: [] })).toThrow('convert.noColors');
    expect(() => run({ allowed: [] })).toThrow('convert.noColors');
  });
});

test('special finishes can be let in', () => {
  const hama = getPalette('hama-midi');
  const special = hama.colors.find(({ finish: kind }) => kind !== 'solid');
  expect(allowedIndexes(hama.id)).not.toContain(special.index);
  expect(allowedIndexes(hama.id, { finishes: [special.finish] })).toContain(special.index);
});

test('brightness, contrast and saturation each move the beads their way', () => {
  const mean = (settings, measure) => {
    const { cells } = convert(photo, { width: 20, ...settings });
    return cells.reduce((sum, index) => sum + measure(labOf(index)), 0) / cells.length;
  };
  const measures = {
    brightness: ({ l }) => l,
    contrast: ({ l }) => Math.abs(l - 54),
    saturation: ({ chroma }) => chroma,
  };
  for (const [name, measure] of Object.entries(measures)) {
    expect(mean({ [name]: 50 }, measure)).toBeGreaterThan(mean({}, measure));
    expect(mean({ [name]: -50 }, measure)).toBeLessThan(mean({}, measure));
  }
});

describe('stages', () => {
  test('only those whose inputs changed run again', () => {
    const converter = createConverter(photo);
    finish(converter.run());
    expect([...converter.run()]).toEqual([]);
    expect([...converter.run({ swaps: { 1: 2 } })]).toEqual([]);
    // The first half of the progress is reading the picture.
    expect(Math.min(...converter.run({ maxColors: 8 }))).toBeGreaterThanOrEqual(0.5);
    expect(Math.min(...converter.run({ width: 30 }))).toBeLessThan(0.5);
  });

  test('a run dropped at any point spoils nothing', () => {
    const settings = { width: 20, removeBackground: true };
    const { cells } = convert(photo, settings);
    fc.assert(
      fc.property(fc.nat(700), fc.constantFrom(20, 31), (steps, width) => {
        const converter = createConverter(photo);
        const stale = converter.run({ ...settings, width });
        for (let step = 0; step < steps; step++) stale.next();
        stale.return();
        expect(finish(converter.run(settings)).cells).toEqual(cells);
      }),
      { numRuns: 12 },
    );
  });

  test('drawing on a result does not change the next', () => {
    const converter = createConverter(photo);
    finish(converter.run()).cells.fill(0);
    expect(finish(converter.run()).cells).not.toContain(0);
  });
});

test('any picture with any settings gives a valid pattern, with progress that only rises', () => {
  const side = fc.integer({ min: 1, max: 48 });
  const level = fc.nat(255);
  const inks = fc.array(fc.tuple(level, level, level, fc.constantFrom(255, 255, 0, 140)), {
    minLength: 1,
  });
  const anySettings = fc.record(
    {
      ...Object.fromEntries(Object.entries(LIMITS).map(([key, range]) => [key, fc.integer(range)])),
      width: fc.integer({ min: 10, max: 30 }),
      style: fc.constantFrom(...STYLES),
      grid: fc.record({ columns: side, rows: side, shiftX: fc.constantFrom(-0.5, 0, 0.5) }),
      backgroundPoints: fc.array(fc.record({ x: side, y: side }), { maxLength: 2 }),
      kept: fc.array(fc.integer({ min: 1, max: 221 }), { maxLength: 4 }),
      removeBackground: fc.boolean(),
      removeStrays: fc.boolean(),
      autoColors: fc.boolean(),
      dither: fc.boolean(),
    },
    { requiredKeys: ['width', 'maxColors'] },
  );
  fc.assert(
    fc.property(
      side,
      side,
      inks,
      fc.nat(3),
      anySettings,
      (across, down, colors, zoom, settings) => {
        const inkAt = (x, y) =>
          colors[((x >> zoom) ** 2 + (x >> zoom) * (y >> zoom)) % colors.length];
        const converter = createConverter(paint(across, down, inkAt));
        const progress = [0, ...converter.run(settings), 1];
        expect(progress.filter((mark, i) => !(mark >= (progress[i - 1] ?? 0) - 1e-9))).toEqual([]);
        const result = finish(converter.run(settings));
        expect(result.cells).toHaveLength(result.width * result.height);
        expect(result.cells.length).toBeGreaterThan(0);
        expect(result.height).toBeLessThanOrEqual(400);
        expect(beadsIn(result).length).toBeLessThanOrEqual(settings.maxColors);
      },
    ),
    { numRuns: 120 },
  );
});
