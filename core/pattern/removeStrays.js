// Cleans up stray beads: those that touch no other bead of their color, not even at a corner.
import { colorDifference, hexToLab } from '../color/index.js';
import { neighborOffsets } from '../convert/raster.js';
import { finish } from '../convert/stages.js';
import { getPalette } from '../palettes/index.js';
import { EMPTY } from './limits.js';

// A lone bead this unlike everything around it was meant: an eye, a spark, a seed.
const ACCENT_DIFFERENCE = 28;

/**
 * New cells in which each stray has joined the neighbors that it is most like, and a bead with no
 * neighbors at all is gone.
 */
export const removeStrays = (pattern) => finish(removeStraysInSteps(pattern));

/** The same as a generator of progress, which can spare the strays that are accents. */
export function* removeStraysInSteps(pattern, { keepAccents = false } = {}) {
  const { width, height } = pattern;
  const differenceOf = rememberDifferences(getPalette(pattern.paletteId));
  const limit = keepAccents ? ACCENT_DIFFERENCE : Infinity;
  // A rim of empty pegs gives every cell eight neighbors.
  const stride = width + 2;
  const padded = new Uint16Array(stride * (height + 2));
  const rowStart = (y) => (y + 1) * stride + 1;
  for (let y = 0; y < height; y++) {
    padded.set(pattern.cells.subarray(y * width, (y + 1) * width), rowStart(y));
  }
  const around = neighborOffsets(stride);

  function replacementAt(at, own) {
    for (let side = 0; side < 8; side++) if (padded[at + around[side]] === own) return own;
    let nearest = EMPTY;
    let least = Infinity;
    for (let side = 0; side < 8; side++) {
      const other = padded[at + around[side]];
      if (other === EMPTY || other === nearest) continue;
      const difference = differenceOf(own, other);
      if (difference < least) {
        nearest = other;
        least = difference;
      }
    }
    return nearest === EMPTY || least <= limit ? nearest : own;
  }

  const cells = new Uint16Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = rowStart(y);
    // Changing cells in place lets two strays side by side join up, where a copy would trade them.
    for (let at = start; at < start + width; at++) {
      const own = padded[at];
      if (own !== EMPTY && own !== padded[at - 1]) padded[at] = replacementAt(at, own);
    }
    cells.set(padded.subarray(start, start + width), y * width);
    yield y / height;
  }
  return cells;
}

function rememberDifferences({ colors }) {
  const labs = [null, ...colors.map(({ hex }) => hexToLab(hex))];
  const known = new Float32Array(labs.length ** 2);
  return (first, second) =>
    (known[first * labs.length + second] ||= Math.fround(
      colorDifference(labs[first], labs[second]),
    ));
}
