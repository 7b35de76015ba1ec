// Touches the bead canvas by peg, and reads what it shows from screenshots. Pegs count from 0.
import { expect } from '@playwright/test';
import { hexToRgb, rgbToHex } from '../../../core/color/index.js';
import { THEMES } from '../../../src/theme/themes.js';
import { beadIn, locateBoard, shootCanvas } from './canvasShot.js';
import { createFingers } from './fingers.js';

const SMALLEST_READABLE_PEG = 8;
const LONG_PRESS_MS = 600;
const PINCH_STEPS = 4;

const count = (length, make) => Array.from({ length }, (_, i) => make(i));

/** Waits for a board of this size to be wholly in view. Call `locate()` again after it has moved. */
export async function findBoard(page, { width, height }) {
  const canvas = page.locator('canvas').filter({ visible: true }).last();
  const fingers = await createFingers(page);
  const place = {};
  let boardColor;

  async function locate() {
    let before;
    await expect(async () => {
      const shot = await shootCanvas(canvas);
      const stage = rgbToHex(shot.colorAt(shot.x + shot.width - 2, shot.y + shot.height - 2));
      boardColor = hexToRgb(Object.values(THEMES).find((theme) => theme.stage === stage).board);
      const [last, now] = [before, locateBoard(shot, { width, height }, boardColor)];
      before = now;
      expect(now, 'the whole board, at rest').toEqual(last ?? 'a second look');
      Object.assign(place, now);
    }).toPass({ intervals: [0], timeout: 90_000 });
    return { ...place };
  }

  /** The middle of a peg, on the page. */
  const pointOf = (x, y) => ({
    x: place.x + (x + 0.5) * place.scale,
    y: place.y + (y + 0.5) * place.scale,
  });

  /** Rows of "#RRGGBB", with null for an empty peg. For the beads view, with no underlay shown. */
  async function read() {
    expect(place.scale, 'pegs large enough to read').toBeGreaterThan(SMALLEST_READABLE_PEG);
    const shot = await shootCanvas(canvas);
    return count(height, (y) =>
      count(width, (x) => beadIn(shot, pointOf(x, y), place.scale, boardColor)),
    );
  }

  await locate();
  return {
    fingers,
    locate,
    pointOf,
    read,
    /** `{ x, y, hex }` of every bead, in reading order. */
    beads: async () =>
      (await read()).flatMap((row, y) => row.flatMap((hex, x) => (hex ? { x, y, hex } : []))),
    /** The color at each `[x, y]`. Whole numbers are pegs' middles, and halves lie between pegs. */
    async colorsAt(pegs) {
      const shot = await shootCanvas(canvas);
      return pegs.map((peg) => pointOf(...peg)).map(({ x, y }) => rgbToHex(shot.colorAt(x, y)));
    },
    tap: (x, y) => fingers.tap(pointOf(x, y)),
    /** One touch sample for each `[x, y]`. */
    drag: (pegs) => fingers.sweep(pegs.map((peg) => [pointOf(...peg)])),
    async longPress(x, y) {
      await fingers.down(pointOf(x, y));
      // The page's own clock, so that its timer has fired however slow the machine is.
      await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), LONG_PRESS_MS);
      await fingers.up();
    },
    async tapWithFingers(fingerCount) {
      const { x, y } = pointOf(width / 2, height / 2);
      // Time stands still, so that a slow machine cannot make one finger late.
      await page.clock.setFixedTime(Date.now());
      await fingers.tap(...count(fingerCount, (finger) => ({ x: x + (finger - 1) * 40, y })));
      await page.clock.setSystemTime(Date.now());
    },
    /** Two fingers around the peg `at` spread by `zoom`, twist by `turn`° and travel `by` points. */
    pinch({ at = [(width - 1) / 2, (height - 1) / 2], zoom = 1, turn = 0, by = [0, 0] }) {
      const middle = pointOf(...at);
      const frame = (share) => {
        const reach = 40 * zoom ** share;
        const angle = (turn * share * Math.PI) / 180;
        return [-reach, reach].map((arm) => ({
          x: middle.x + by[0] * share + arm * Math.cos(angle),
          y: middle.y + by[1] * share + arm * Math.sin(angle),
        }));
      };
      return fingers.sweep(count(PINCH_STEPS + 1, (step) => frame(step / PINCH_STEPS)));
    },
  };
}
