// The editor's operations on a whole pattern or a selection.
import fc from 'fast-check';
import { anyPattern, fromSketch, patternOf, toSketch } from '../../test/support/sketch.js';
import { groupByHue } from '../palettes/hueFamilies.js';
import { getPalette, PALETTES } from '../palettes/index.js';
import { findLooseBeads } from './looseBeads.js';
import { ANTICLOCKWISE, CLOCKWISE, flipPattern, turnPattern } from './orient.js';
import { outlinePattern } from './outline.js';
import { changePalette, planSubstitutions } from './recolor.js';
import { countBeadsCutOff, resizePattern, shiftPattern, trimPattern } from './reframe.js';
import { copySelection, deleteSelection, flipSelection, turnSelection } from './selection.js';

const SIX = fromSketch('123', '456');
const resize = (pattern, width, height, x, y) =>
  resizePattern(pattern, { width, height, anchor: { x, y } });
const colorNamed = (paletteId, name) =>
  getPalette(paletteId).colors.find((color) => color.name === name);

test.each([
  ['flip left to right', flipPattern(SIX, 'leftRight'), '321 654'],
  ['flip top to bottom', flipPattern(SIX, 'upDown'), '456 123'],
  ['turn clockwise', turnPattern(SIX, CLOCKWISE), '41 52 63'],
  ['turn anticlockwise', turnPattern(SIX, ANTICLOCKWISE), '36 25 14'],
  ['shift right', shiftPattern(SIX, 1, 0), '312 645'],
  ['shift up and left', shiftPattern(SIX, -1, -1), '564 231'],
  ['grow about the middle', resize(SIX, 5, 4, 0.5, 0.5), '..... .123. .456. .....'],
  ['shrink to the bottom right', resize(SIX, 2, 1, 1, 1), '56'],
  ['trim', trimPattern(fromSketch('....', '.1..', '..2.')), '1. .2'],
  ['trim with no beads', trimPattern(patternOf(2, 1)), '..'],
  ['outline', outlinePattern(fromSketch('....', '.1..', '....'), 2), '.2.. 212. .2..'],
  ['outline at the edge', outlinePattern(fromSketch('1.', '..'), 2), '.2. 212 .2.'],
])('%s', (_name, result, expected) => {
  expect(toSketch(result)).toEqual(expected.split(' '));
});

test('a resize knows how many beads it would cut off', () => {
  const size = { width: 2, height: 3, anchor: { x: 0, y: 0 } };
  expect(countBeadsCutOff(fromSketch('123', '45.'), size)).toBe(1);
});

test('no operation makes a pattern wider than 200', () => {
  const wide = fromSketch('1'.repeat(200));
  expect(outlinePattern(wide, 2)).toMatchObject({ width: 200, height: 3 });
  expect(() => turnPattern(patternOf(10, 201), CLOCKWISE)).toThrow('editor.tooTallToTurn');
});

test.each([
  ['flip', (pattern) => flipPattern(pattern, 'leftRight')],
  ['flip', (pattern) => flipPattern(pattern, 'upDown')],
  ['turn', (pattern) => turnPattern(pattern, CLOCKWISE)],
  ['turn', (pattern) => turnPattern(pattern, ANTICLOCKWISE)],
  ['shift', (pattern) => shiftPattern(pattern, 1, 1)],
  ['resize', (pattern) => resize(pattern, 9, 8, 1, 0.5)],
  ['trim', trimPattern],
  ['outline', (pattern) => outlinePattern(pattern, 2)],
])('after a %s the underlay is still centred on the same bead', (_name, change) => {
  const underlay = { centerX: 1.5, centerY: 0.5, width: 2, height: 1, rotation: 0 };
  const result = change({ ...fromSketch('.1...', '.....', '.....'), underlay });
  const bead = result.cells.indexOf(1);
  expect(result.underlay).toMatchObject({
    centerX: (bead % result.width) + 0.5,
    centerY: Math.floor(bead / result.width) + 0.5,
  });
});

test('growing and shrinking back about any anchor loses nothing', () => {
  const anySide = fc.constantFrom(0, 0.5, 1);
  fc.assert(
    fc.property(anyPattern, fc.nat(5), anySide, anySide, (pattern, extra, x, y) => {
      const grown = resize(pattern, pattern.width + extra, pattern.height + extra + 1, x, y);
      expect(resize(grown, pattern.width, pattern.height, x, y)).toEqual(pattern);
    }),
  );
});

describe('a selection', () => {
  const box = { x: 0, y: 0, width: 2, height: 1 };

  test('is copied onto free pegs where there are any', () => {
    const { pattern, selection } = copySelection(fromSketch('123.', '....'), box);
    expect(toSketch(pattern)).toEqual(['123.', '12..']);
    expect(selection).toMatchObject({ x: 0, y: 1 });
  });

  test('copied over other beads gives them back when it is deleted', () => {
    const copied = copySelection(SIX, box);
    expect(toSketch(copied.pattern)).toEqual(['123', '412']);
    expect(deleteSelection(copied.pattern, copied.selection).pattern).toEqual(SIX);
  });

  test('is deleted, flipped and turned by itself', () => {
    expect(toSketch(deleteSelection(SIX, box).pattern)).toEqual(['..3', '456']);
    expect(toSketch(flipSelection(SIX, box, 'leftRight').pattern)).toEqual(['213', '456']);
    expect(toSketch(turnSelection(SIX, box).pattern)).toEqual(['1.3', '256']);
  });
});

test('beads apart from the largest piece, or on its corner, are loose', () => {
  expect(findLooseBeads(fromSketch('12..3', '11...', '..44.'))).toEqual([4, 12, 13]);
  expect(findLooseBeads(SIX)).toEqual([]);
  expect(findLooseBeads(patternOf(3, 3))).toEqual([]);
});

describe('changing the palette', () => {
  const inPerler = (...names) => ({
    ...patternOf(names.length + 1, 1, [
      ...names.map((name) => colorNamed('perler-midi', name).index),
      0,
    ]),
    paletteId: 'perler-midi',
  });

  test('gives each bead its nearest, and leaves empty pegs empty', () => {
    const pattern = inPerler('White', 'White', 'Yellow');
    const plan = planSubstitutions(pattern, 'hama-midi');
    expect(plan.map(({ from, to, count }) => [from.name, to.name, count])).toEqual([
      ['White', 'White', 2],
      ['Yellow', 'Yellow', 1],
    ]);
    const [white, yellow] = plan.map(({ to }) => to.index);
    expect([...changePalette(pattern, 'hama-midi', plan).cells]).toEqual([white, white, yellow, 0]);
  });

  test('keeps every code on the way to a larger set of the same beads', () => {
    const indexes = getPalette('mard-221').colors.map(({ index }) => index);
    const pattern = { ...patternOf(indexes.length, 1, indexes), paletteId: 'mard-221' };
    const plan = planSubstitutions(pattern, 'mard-291');
    expect(plan.map(({ to }) => to.code)).toEqual(plan.map(({ from }) => from.code));
  });

  test('leaves a board that the new beads do not fit', () => {
    const onMiniBoard = { ...patternOf(1, 1), boardId: 'mini-52' };
    expect(changePalette(onMiniBoard, 'coco', []).boardId).toBe('mini-52');
    expect(changePalette(onMiniBoard, 'hama-midi', []).boardId).toBe('square-29');
  });
});

describe('the palette by hue', () => {
  test('holds every color once', () => {
    for (const { colors } of PALETTES) {
      const grouped = groupByHue(colors).flatMap((group) => group.colors);
      expect(grouped.sort((a, b) => a.index - b.index)).toEqual(colors);
    }
  });

  test.each(['perler-midi', 'hama-midi', 'artkal-c'])('agrees with the names in %s', (id) => {
    const groups = groupByHue(getPalette(id).colors);
    const familyOf = (name) =>
      groups.find(({ colors }) => colors.includes(colorNamed(id, name))).family;
    const names = ['Red', 'Orange', 'Yellow', 'Green', 'Purple', 'Brown'];
    expect(names.map(familyOf)).toEqual(names.map((name) => name.toLowerCase()));
    expect(['White', 'Black'].map(familyOf)).toEqual(['neutral', 'neutral']);
  });
});
