// Reads a screenshot of the bead canvas: where the board is, and which bead is on a peg.
import sharp from 'sharp';
import { packRgb, rgbToHex } from '../../../core/color/index.js';
import { RIM } from '../../../src/components/BeadCanvas/paint/rulers.js';

const ONLY_CANVAS =
  '* { visibility: hidden !important } canvas, :has(canvas) { visibility: visible !important }';

/** An edit takes three frames to reach the screen. */
const afterPainting = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });

/** The canvas without whatever floats over it. `colorAt` takes points of the page. */
export async function shootCanvas(canvas) {
  const page = canvas.page();
  await afterPainting(page);
  const box = await canvas.boundingBox();
  const clip = Object.fromEntries(Object.entries(box).map(([key, at]) => [key, Math.round(at)]));
  const png = await page.screenshot({ clip, scale: 'css', style: ONLY_CANVAS });
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  function colorAt(x, y) {
    const at = ((Math.floor(y) - clip.y) * info.width + Math.floor(x) - clip.x) * 3;
    return packRgb(data[at], data[at + 1], data[at + 2]);
  }
  return { ...clip, width: info.width, height: info.height, colorAt };
}

/** `{ x, y, scale }` of the pegs, from the bare rim around them; null if not all of it is in view. */
export function locateBoard(shot, { width, height }, boardColor) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let y = shot.y + 1; y < shot.y + shot.height - 2; y++) {
    for (let x = shot.x + 1; x < shot.x + shot.width - 2; x++) {
      // Four pixels together, because the edge of a ruler's digit can have the board's color.
      const isBoard = (corner) => shot.colorAt(x + (corner % 2), y + (corner >> 1)) === boardColor;
      if (![0, 1, 2, 3].every(isBoard)) continue;
      [left, top] = [Math.min(left, x), Math.min(top, y)];
      [right, bottom] = [Math.max(right, x + 2), Math.max(bottom, y + 2)];
    }
  }
  const [across, down] = [right - left - 2 * RIM, bottom - top - 2 * RIM];
  const scale = Math.max(across / width, down / height);
  const isWhole = scale > 0 && scale * width - across < 3 && scale * height - down < 3;
  return isWhole ? { x: left + RIM, y: top + RIM, scale } : null;
}

/** The commonest color of a bead's ring as "#RRGGBB", or null where only bare board is there. */
export function beadIn(shot, middle, scale, boardColor) {
  const counts = new Map();
  let isBare = true;
  for (let y = Math.floor(middle.y - scale / 2); y < middle.y + scale / 2; y++) {
    for (let x = Math.floor(middle.x - scale / 2); x < middle.x + scale / 2; x++) {
      const [dx, dy] = [Math.abs(x + 0.5 - middle.x), Math.abs(y + 0.5 - middle.y)];
      const radius = Math.hypot(dx, dy) / scale;
      const isNearGuide = Math.max(dx, dy) > scale / 2 - 1.5;
      if (radius < 0.25 || radius > 0.5 || isNearGuide) continue;
      const color = shot.colorAt(x, y);
      if (color !== boardColor) isBare = false;
      if (radius < 0.38) counts.set(color, (counts.get(color) ?? 0) + 1);
    }
  }
  return isBare ? null : rgbToHex([...counts].sort((a, b) => b[1] - a[1])[0][0]);
}
