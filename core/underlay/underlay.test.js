// Placing an underlay, keeping it on the pegs, and reading it.
import fc from 'fast-check';
import { hexToRgb } from '../color/index.js';
import { getPalette, solidColors } from '../palettes/index.js';
import { flipUnderlay, rotateUnderlay, shiftUnderlay } from './follow.js';
import {
  alignedUnderlay,
  dragUnderlay,
  fillUnderlay,
  fitUnderlay,
  mirrorUnderlay,
  nudgeUnderlay,
  underlayFor,
} from './place.js';
import { CLEAR, createBeadSampler, createColorReader } from './sample.js';

const [RED, GREEN, BLUE, WHITE] = [0xff0000, 0x00ff00, 0x0000ff, 0xffffff];

function paint(width, height, colorAt, alphaAt = () => 255) {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const rgb = colorAt(x, y);
      data.set([rgb >> 16, rgb >> 8, rgb, alphaAt(x, y)], (y * width + x) * 4);
    }
  }
  return { data, width, height };
}

const quarters = paint(80, 40, (x, y) => [RED, GREEN, BLUE, WHITE][(x >= 40) + 2 * (y >= 20)]);

function readAll(underlay, { width, height }, pixels = quarters) {
  const colorUnder = createColorReader(underlay, pixels);
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => colorUnder(x, y)),
  );
}

const between = (min, max) => fc.integer({ min: min * 97, max: max * 97 }).map((n) => n / 97);
const side = fc.integer({ min: 4, max: 16 });
const anyBoard = fc.record({ width: side, height: side });
const anyUnderlay = fc
  .record({
    // The odd fractions keep sample points off pixel edges, where rounding could go either way.
    centerX: between(0, 12).map((x) => x + 0.00137),
    centerY: between(0, 12).map((y) => y + 0.00291),
    width: between(4, 30),
    height: between(4, 30),
    rotation: fc.integer({ min: -179, max: 180 }),
    flipped: fc.boolean(),
  })
  .map((place) => ({ ...alignedUnderlay('a.png', place), ...place }));

describe('placing', () => {
  const board = { width: 20, height: 20, cells: new Uint16Array(400), underlay: null };
  const fitted = underlayFor(board, 'a.png', quarters);
  const still = { from: { x: 5, y: 10 }, to: { x: 5, y: 10 }, zoom: 1, turn: 0 };

  test('a new picture is fitted, centered and shown', () => {
    expect(fitted).toMatchObject({ centerX: 10, centerY: 10, width: 20, height: 10 });
    expect(fitted).toMatchObject({ visible: true, above: false, opacity: 50 });
  });

  test('a new picture goes over the beads when they would hide it', () => {
    const full = { ...board, cells: new Uint16Array(400).fill(7, 100) };
    expect(underlayFor(full, 'a.png', quarters).above).toBe(true);
  });

  test('fill covers every peg at any angle, and fit loses no corner', () => {
    fc.assert(
      fc.property(anyUnderlay, anyBoard, (underlay, size) => {
        expect(readAll(fillUnderlay(underlay, size), size).flat()).not.toContain(CLEAR);
        const fit = fitUnderlay(underlay, size);
        const framed = { width: size.width + 2, height: size.height + 2 };
        const rows = readAll(shiftUnderlay(fit, 1, 1), framed);
        const frame = [...rows[0], ...rows.at(-1), ...rows.flatMap((row) => [row[0], row.at(-1)])];
        expect(new Set(frame)).toEqual(new Set([CLEAR]));
        expect(fitUnderlay(fit, size)).toEqual(fit);
      }),
    );
  });

  test('a pinch keeps the point between the fingers under them', () => {
    const moved = dragUnderlay(fitted, board, { ...still, to: { x: 6, y: 8 }, zoom: 2, turn: 90 });
    expect(moved).toMatchObject({ width: 40, height: 20, rotation: 90, centerY: 18 });
    expect(moved.centerX).toBeCloseTo(6);
  });

  test.each([
    [0, 3, 0],
    [0, 20.3, 20],
    [0, 87, 90],
    [2, 0, 2],
    [2, -3, 2],
    [170, 30, -160],
  ])('at %d°, a twist of %d° gives %d°', (rotation, turn, expected) => {
    expect(dragUnderlay({ ...fitted, rotation }, board, { ...still, turn }).rotation).toBe(
      expected,
    );
  });

  test('a picture cannot be dragged away or shrunk to nothing', () => {
    const away = nudgeUnderlay(fitted, board, { dx: 900, dy: -900 });
    expect(readAll(away, board)[0][19]).toBe(BLUE);
    expect(nudgeUnderlay(fitted, board, { widen: -99 })).toMatchObject({ width: 2, height: 1 });
  });

  test('a mirror works as the user sees the picture, however it is turned', () => {
    const size = { width: 2, height: 2 };
    const turned = nudgeUnderlay(alignedUnderlay('a.png', size), size, { turn: 90 });
    const read = (underlay) => readAll(underlay, size).flat();
    expect(read(turned)).toEqual([BLUE, RED, WHITE, GREEN]);
    expect(read(mirrorUnderlay(turned, 'leftRight'))).toEqual([RED, BLUE, GREEN, WHITE]);
    expect(read(mirrorUnderlay(turned, 'upDown'))).toEqual([WHITE, GREEN, BLUE, RED]);
  });

  test('a replacement keeps the opacity and layer, and can always be seen', () => {
    const replace = (old) =>
      underlayFor({ ...board, underlay: { ...fitted, ...old } }, 'b.png', quarters);
    expect(replace({ opacity: 80, above: true, visible: false, rotation: 30 })).toEqual({
      ...fitted,
      file: 'b.png',
      opacity: 80,
      above: true,
    });
    expect(replace({ opacity: 0 }).opacity).toBe(50);
  });
});

describe('following the pattern', () => {
  const columns = (rows) => rows[0].map((_, x) => rows.map((row) => row[x]));
  const reversed = (list) => [...list].reverse();

  test('every peg keeps its piece of the picture through a flip, a turn and a shift', () => {
    fc.assert(
      fc.property(anyUnderlay, anyBoard, (underlay, size) => {
        const rows = readAll(underlay, size);
        const turned = { width: size.height, height: size.width };
        const flip = (axis) => readAll(flipUnderlay(underlay, size, axis), size);
        const turn = (direction) => readAll(rotateUnderlay(underlay, size, direction), turned);
        expect(flip('leftRight')).toEqual(rows.map(reversed));
        expect(flip('upDown')).toEqual(reversed(rows));
        expect(turn(1)).toEqual(columns(rows).map(reversed));
        expect(turn(-1)).toEqual(reversed(columns(rows)));
        const trimmed = { width: size.width - 2, height: size.height - 1 };
        expect(readAll(shiftUnderlay(underlay, -2, -1), trimmed)).toEqual(
          rows.slice(1).map((row) => row.slice(2)),
        );
      }),
    );
  });

  test('a pattern with no underlay keeps none', () => {
    const size = { width: 3, height: 4 };
    expect(shiftUnderlay(null, 1, 1)).toBeNull();
    expect(flipUnderlay(null, size, 'upDown')).toBeNull();
    expect(rotateUnderlay(null, size, 1)).toBeNull();
  });
});

describe('reading', () => {
  const onePeg = { width: 1, height: 1 };
  const read = (pixels) => readAll(alignedUnderlay('a.png', onePeg), onePeg, pixels)[0][0];

  test('a peg on an edge takes the color that fills most of it, not a blend', () => {
    expect(read(paint(10, 10, (x) => (x < 6 ? RED : WHITE)))).toBe(RED);
    expect(read(paint(10, 10, (x) => (x < 4 ? RED : WHITE)))).toBe(WHITE);
  });

  test('a straight edge at any angle gives the color of its larger side', () => {
    const slope = fc.integer({ min: -9, max: 9 });
    fc.assert(
      fc.property(slope, slope, fc.nat(20), (across, down, reach) => {
        const colorAt = (x, y) => (across * (x - 2) + down * (y - 2) <= reach ? RED : WHITE);
        expect(read(paint(5, 5, colorAt))).toBe(RED);
      }),
    );
  });

  test('a peg with no leading color is averaged', () => {
    expect(read(paint(5, 5, (x, y) => 0x010101 * (x * x * 15 + y)))).toBe(0x5c5c5c);
  });

  test('a sprite whose pixels straddle the pegs is traced in its own colors only', () => {
    const inks = [RED, GREEN, BLUE, WHITE];
    const sprite = paint(16, 16, (x, y) => inks[(x % 2) + 2 * (y % 2)]);
    const board = { width: 29, height: 29 };
    expect(new Set(readAll(alignedUnderlay('a.png', board), board, sprite).flat())).toEqual(
      new Set(inks),
    );
  });

  test('a peg less than half covered is clear, and hidden colors do not count', () => {
    const redOn = (covered) =>
      paint(
        10,
        10,
        (x) => (x < covered ? RED : GREEN),
        (x) => (x < covered ? 255 : 0),
      );
    expect(read(redOn(4))).toBe(CLEAR);
    expect(read(redOn(6))).toBe(RED);
  });

  test('a sprite in bead colors is traced bead for bead, with nothing beside it', () => {
    const colors = solidColors(getPalette('hama-midi'));
    const sprite = paint(4, 3, (x, y) => hexToRgb(colors[y * 4 + x].hex));
    const underlay = alignedUnderlay('a.png', sprite);
    const beadAt = createBeadSampler(underlay, sprite, colors);
    const traced = Array.from({ length: 12 }, (_, i) => beadAt(i % 4, Math.floor(i / 4)));
    expect(traced).toEqual(colors.slice(0, 12).map((color) => color.index));
    expect([beadAt(-1, 0), beadAt(4, 0), beadAt(0, 3)]).toEqual([0, 0, 0]);
  });
});
