// Paints real frames with the code that the phone's UI thread gets, and reads their pixels.
import { Skia } from '@shopify/react-native-skia';
import { renderHook } from '@testing-library/react-native';
import { colorDifference, hexToRgb, packRgb, rgbToLab } from '../../../../core/color/index.js';
import { getPalette } from '../../../../core/palettes/index.js';
import { alignedUnderlay } from '../../../../core/underlay/place.js';
import { CLEAR, createColorReader } from '../../../../core/underlay/sample.js';
import { patternOf } from '../../../../test/support/sketch.js';
import { onUiThread } from '../../../../test/support/uiRuntime.js';
import { fonts } from '../../../device/fonts.js';
import { provideDevice } from '../../../services/device.js';
import { drawImage } from '../../../services/pictures/drawImage.js';
import { pixelsOf } from '../../../services/pictures/pixels.js';
import { loadTypeface } from '../../../services/typefaces.js';
import { useSettings } from '../../../stores/settingsStore.js';
import { THEMES } from '../../../theme/themes.js';
import { getEffect } from '../shaders/index.js';
import { marksTexture } from '../textures.js';
import { useGrid } from '../useGrid.js';
import { useScenery } from '../useScenery.js';
import { paintScene } from './index.js';

const { colors } = getPalette('mard-291');
const indexOf = (code) => colors.find((color) => color.code === code).index;
const [WHITE, BLACK] = [indexOf('H2'), indexOf('H7')];
const BLACK_RGB = 0x010101;

jest.mock('@expo-google-fonts/inter/600SemiBold/index.js', () =>
  require('../../../../test/support/labelFont.js'),
);
provideDevice({ fonts });
beforeAll(() => loadTypeface(fonts.latin));

/** Gives the color at a place in pegs. The board starts `margin` pegs from the corner. */
function paint(pattern, { scale = 20, margin = 0, themeId = 'daylight', live, ...options } = {}) {
  useSettings.setState({ themeId });
  const [width, height] = [pattern.width, pattern.height].map((pegs) => (pegs + margin) * scale);
  const { result, unmount } = renderHook(() => ({
    ...useScenery({ pattern, size: { width, height }, view: 'beads', ...options }),
    grid: useGrid(pattern, options.strengths).grid,
  }));
  const camera = { x: margin * scale, y: margin * scale, scale };
  const scene = { ...result.current, grid: result.current.grid.get(), camera, aim: null, ...live };
  unmount();
  const draw = (canvas) => onUiThread(paintScene)(canvas, onUiThread(scene));
  const { data } = pixelsOf(drawImage(width, height, draw));
  return (x, y) => {
    const at = (Math.floor((y + margin) * scale) * width + Math.floor((x + margin) * scale)) * 4;
    return packRgb(data[at], data[at + 1], data[at + 2]);
  };
}

const pixelsOfPeg = (colorAt, x, y = 0) =>
  Array.from({ length: 400 }, (_, i) =>
    colorAt(x + ((i % 20) + 0.5) / 20, y + (Math.floor(i / 20) + 0.5) / 20),
  );

const shareThatDiffers = (a, b) =>
  a.filter((rgb, i) => rgb !== b[i] && colorDifference(rgbToLab(rgb), rgbToLab(b[i])) > 2.5)
    .length / a.length;

test.each(['beads', 'ironed', 'chart'])('%s: all 291 colors are exact, also at night', (view) => {
  const indexes = colors.map(({ index }) => index);
  const colorAt = paint(patternOf(97, 3, indexes), { view, scale: 12, themeId: 'night' });
  const shown = colors.map((_, i) => colorAt((i % 97) + 0.8, Math.floor(i / 97) + 0.5));
  expect(shown).toEqual(colors.map(({ hex }) => hexToRgb(hex)));
});

test.each(Object.keys(THEMES))(
  '%s: white, black and an empty peg differ in each view',
  (themeId) => {
    for (const view of ['beads', 'ironed', 'chart']) {
      const colorAt = paint(patternOf(3, 1, [WHITE, BLACK, 0]), { view, themeId });
      const [white, black, empty] = [0, 1, 2].map((x) => pixelsOfPeg(colorAt, x));
      expect(shareThatDiffers(white, black)).toBeGreaterThan(0.5);
      expect(shareThatDiffers(black, empty)).toBeGreaterThan(0.5);
      expect(shareThatDiffers(white, empty)).toBeGreaterThan(0.2);
    }
  },
);

test('the far corner of the largest pattern shows its own bead', () => {
  const pattern = patternOf(200, 400);
  pattern.cells[79_999] = 291;
  const colorAt = paint(pattern, { scale: 1 });
  expect(colorAt(199, 399)).toBe(hexToRgb(colors[290].hex));
  expect(colorAt(198, 399)).not.toBe(colorAt(199, 399));
});

test('from afar empty pegs have a texture, which no bead has', () => {
  const colorAt = paint(patternOf(8, 1, [0, 0, 0, 0, WHITE, WHITE, WHITE, WHITE]), { scale: 2 });
  const shades = (left) => new Set([0, 0.5, 1, 1.5, 2].map((x) => colorAt(left + x, 0))).size;
  expect(shades(0)).toBeGreaterThan(1);
  expect(shades(4)).toBe(1);
});

test('the chart prints a code that reads on white and on black, once there is room', () => {
  const inkOn = (scale, x) => {
    const colorAt = paint(patternOf(2, 1, [WHITE, BLACK]), { view: 'chart', scale });
    return pixelsOfPeg(colorAt, x).filter((rgb) => rgbToLab(rgb).l > 50 === (x === 1)).length;
  };
  expect(Math.min(inkOn(40, 0), inkOn(40, 1))).toBeGreaterThan(15);
  expect(inkOn(12, 0) + inkOn(12, 1)).toBe(0);
});

describe('the underlay', () => {
  const pattern = patternOf(12, 12);
  const picture = () =>
    drawImage(2, 2, (canvas) =>
      ['#FF0000', '#00FF00', '#0000FF', '#000000'].forEach((color, i) => {
        const fill = Skia.Paint();
        fill.setColor(Skia.Color(color));
        canvas.drawRect({ x: i % 2, y: i >> 1, width: 1, height: 1 }, fill);
      }),
    );
  const shown = { ...alignedUnderlay('a', pattern), visible: true, opacity: 100 };

  test('what is drawn on a peg is what tracing reads there, turned and flipped', () => {
    const underlay = { ...shown, centerX: 5, width: 14, height: 9, rotation: 37, flipped: true };
    const colorAt = paint(pattern, { scale: 11, live: { underlay, picture: picture() } });
    const read = createColorReader(underlay, pixelsOf(picture()));
    const pegs = Array.from({ length: 144 }, (_, i) => [i % 12, Math.floor(i / 12)]);
    const covered = pegs.filter(([x, y]) => read(x, y) !== CLEAR);
    const agreeing = covered.filter(([x, y]) => read(x, y) === colorAt(x + 0.5, y + 0.5));
    expect(covered.length).toBeGreaterThan(90);
    // Only a peg whose very middle lies on an edge can go either way.
    expect(agreeing.length / covered.length).toBeGreaterThan(0.95);
  });

  test('a hairline in a large picture still shows on a small board', () => {
    const hairline = drawImage(1600, 1600, (canvas) =>
      canvas.drawRect({ x: 800, y: 0, width: 2, height: 1600 }, Skia.Paint()),
    );
    const colorAt = paint(pattern, { scale: 10, live: { underlay: shown, picture: hairline } });
    expect(colorAt(6, 3)).toBeLessThan(0xf0f0f0);
  });

  test('it lies under or over the beads at its opacity, or is hidden', () => {
    const beaded = patternOf(12, 12, Array(144).fill(BLACK));
    const beadAndGap = (changes) => {
      const live = { underlay: { ...shown, ...changes }, picture: picture() };
      const colorAt = paint(beaded, { scale: 12, live });
      return [colorAt(1.8, 1.5), colorAt(1, 1)];
    };
    expect(beadAndGap({ above: false })).toEqual([BLACK_RGB, 0xff0000]);
    expect(beadAndGap({ opacity: 20 })).toEqual([0x340101, 0xffcccc]);
    expect(beadAndGap({ visible: false })).toEqual([BLACK_RGB, 0xffffff]);
  });
});

test('each overlay is drawn in its own place', () => {
  const pattern = patternOf(31, 12);
  pattern.cells[11 * 31 + 20] = BLACK;
  const marks = { effect: getEffect('marks'), cells: marksTexture([10 * 31 + 25], pattern) };
  const look = { scale: 10, margin: 3, framed: true };
  const plain = paint(pattern, look);
  const changes = (options, x, y) =>
    shareThatDiffers(
      pixelsOfPeg(plain, x, y),
      pixelsOfPeg(paint(pattern, { ...look, ...options }), x, y),
    );
  const selection = { x: 2, y: 2, width: 3, height: 3 };
  expect(changes({ boardGuides: true }, 28.5, 3)).toBeGreaterThan(0.1);
  expect(changes({ boldEvery: 5 }, 4.5, 2)).toBeGreaterThan(0.1);
  expect(changes({ boldEvery: 10 }, 4.5, 2)).toBe(0);
  expect(changes({ mirrorLines: { leftRight: true } }, 15, 2)).toBeGreaterThan(0.05);
  expect(changes({ rulers: true }, 9, -1.8)).toBeGreaterThan(0.1);
  expect(changes({ live: { marks } }, 25, 10)).toBeGreaterThan(0.1);
  expect(changes({ live: { selection } }, 4.5, 3)).toBeGreaterThan(0.05);
  const aiming = { aim: { x: 20, y: 11, side: 'left' }, hint: '3 × 4' };
  expect(paint(pattern, { ...look, rulers: true, live: aiming })(4.7, 4.1)).toBe(BLACK_RGB);
});
