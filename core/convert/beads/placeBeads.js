// Gives each cell its nearest bead, with or without Floyd–Steinberg dithering.
import { createMatcher, hexToRgb } from '../../color/index.js';
import { NO_COLOR } from '../raster.js';

/** The mosaic's cells in the given beads. `dither` is the percentage of error that is passed on. */
export const placeBeads = (mosaic, beads, dither) =>
  dither ? placeDithered(mosaic, beads, dither) : placeNearest(mosaic, createMatcher(beads));

/** Fills each of the `cells` that has no bead yet with the one that `beadFor` gives for its color. */
export function* placeNearest({ colors }, beadFor, cells = new Uint16Array(colors.length)) {
  for (let i = 0, count = colors.length; i < count; i++) {
    if ((i & 255) === 0) yield i / count;
    const rgb = colors[i];
    if (rgb !== NO_COLOR && !cells[i]) cells[i] = beadFor(rgb).index;
  }
  return cells;
}

function* placeDithered({ width, height, colors }, beads, strength) {
  const nearest = createMatcher(beads.map((bead) => ({ ...bead, rgb: hexToRgb(bead.hex) })));
  const cells = new Uint16Array(colors.length);
  const passedOn = Math.round((strength * 256) / 100);
  // Errors are whole 256ths of a level. Each row has a spare cell at both ends for what leaves it.
  const newRow = () => [0, 1, 2].map(() => new Array(width + 2).fill(0));
  const clamp = (level) => (level < 0 ? 0 : level > 0xff00 ? 0xff00 : level);
  const spread = (missed, row, below, x) => {
    const sixteenth = (missed * passedOn + 2048) >> 12;
    row[x + 1] += sixteenth * 7;
    below[x - 1] += sixteenth * 3;
    below[x] += sixteenth * 5;
    below[x + 1] = sixteenth;
  };
  let below = newRow();
  for (let y = 0, i = 0; y < height; y++) {
    const [reds, greens, blues] = below;
    const [redsBelow, greensBelow, bluesBelow] = (below = newRow());
    for (let x = 1; x <= width; x++, i++) {
      const rgb = colors[i];
      // An empty peg takes no bead and passes no error on.
      if (rgb === NO_COLOR) continue;
      const red = clamp(((rgb >> 8) & 0xff00) + reds[x]);
      const green = clamp((rgb & 0xff00) + greens[x]);
      const blue = clamp(((rgb & 255) << 8) + blues[x]);
      const bead = nearest(
        (((red + 128) & 0xff00) << 8) | ((green + 128) & 0xff00) | ((blue + 128) >> 8),
      );
      cells[i] = bead.index;
      spread(red - ((bead.rgb >> 8) & 0xff00), reds, redsBelow, x);
      spread(green - (bead.rgb & 0xff00), greens, greensBelow, x);
      spread(blue - ((bead.rgb & 255) << 8), blues, bluesBelow, x);
    }
    yield y / height;
  }
  return cells;
}
