// What a pattern looks like on an LED screen. Black is an unlit LED, and so is an empty peg.
import { hexToRgb } from '../color/index.js';
import { getPalette } from '../palettes/index.js';

export const MODES = ['fit', 'crop'];
// iDotMatrix screens refuse the very lowest values.
export const BRIGHTNESS = { min: 5, max: 100 };

/**
 * For each axis, the `count` pegs from `first` that are shown, on the `leds` LEDs from `firstLed`.
 * "fit" shows the whole pattern. "crop" gives each bead one LED, from the peg at `corner` or else
 * from the middle.
 */
export function layOut(pattern, size, { mode, corner = {} }) {
  const room = Math.min(size.width / pattern.width, size.height / pattern.height);
  // Enlarging by whole steps keeps every bead the same size.
  const scale = mode === 'crop' ? 1 : Math.floor(room) || room;
  const along = (pegs, ledCount, wanted) => {
    const count = mode === 'crop' ? Math.min(pegs, ledCount) : pegs;
    const spare = pegs - count;
    const leds = Math.max(1, Math.round(count * scale));
    const first = Math.min(spare, wanted ?? spare >> 1);
    return { first, count, spare, leds, firstLed: (ledCount - leds) >> 1 };
  };
  const across = along(pattern.width, size.width, corner.x);
  return { scale, across, down: along(pattern.height, size.height, corner.y) };
}

/** `{width, height, rgb}`, with three bytes for each LED, row by row. */
export function drawFrame(pattern, size, view) {
  const { cells, width: stride } = pattern;
  const colors = [0, ...getPalette(pattern.paletteId).colors.map(({ hex }) => hexToRgb(hex))];
  const { across, down } = layOut(pattern, size, view);
  const columns = pegsOfEachLed(across);
  const rgb = new Uint8Array(size.width * size.height * 3);
  pegsOfEachLed(down).forEach(({ from: top, to: bottom }, row) => {
    let at = ((down.firstLed + row) * size.width + across.firstLed) * 3;
    for (const { from: left, to: right } of columns) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let start = top * stride; start < bottom * stride; start += stride) {
        for (let cell = start + left, end = start + right; cell < end; cell++) {
          const color = colors[cells[cell]];
          red += color >> 16;
          green += (color >> 8) & 255;
          blue += color & 255;
        }
      }
      const count = (bottom - top) * (right - left);
      rgb[at++] = red / count;
      rgb[at++] = green / count;
      rgb[at++] = blue / count;
    }
  });
  return { ...size, rgb };
}

function pegsOfEachLed({ first, count, leds }) {
  // When shrinking, rounding keeps the pegs that must share an LED away from the outline.
  const whole = count > leds ? Math.round : Math.floor;
  const pegAt = (led) => first + whole((led * count) / leds);
  return Array.from({ length: leds }, (_, led) => ({
    from: pegAt(led),
    to: Math.max(pegAt(led) + 1, pegAt(led + 1)),
  }));
}

export const isSameFrame = (first, second) =>
  first.width === second.width &&
  first.height === second.height &&
  first.rgb.every((byte, i) => byte === second.rgb[i]);
