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
  // Errors are whole 256ths of a level. A row holds a sixteenth of each cell's, three channels to a
  // cell, with a spare cell at both ends.
  const newRow = () => new Array(3 * (width + 2)).fill(0);
  let row = newRow();
  for (let y = 0, i = 0; y < height; y++) {
    const above = row;
    row = newRow();
    for (let at = 3; at <= 3 * width; at += 3, i++) {
      const rgb = colors[i];
      // An empty peg takes no bead and passes no error on.
      if (rgb === NO_COLOR) continue;
      const red = withError((rgb >> 8) & 0xff00, above, row, at);
      const green = withError(rgb & 0xff00, above, row, at + 1);
      const blue = withError((rgb & 255) << 8, above, row, at + 2);
      const { index, rgb: shown } = nearest(
        (((red + 128) & 0xff00) << 8) | ((green + 128) & 0xff00) | ((blue + 128) >> 8),
      );
      cells[i] = index;
      row[at] = ((red - ((shown >> 8) & 0xff00)) * passedOn + 2048) >> 12;
      row[at + 1] = ((green - (shown & 0xff00)) * passedOn + 2048) >> 12;
      row[at + 2] = ((blue - ((shown & 255) << 8)) * passedOn + 2048) >> 12;
    }
    yield y / height;
  }
  return cells;
}

function withError(own, above, row, at) {
  const level = own + 7 * row[at - 3] + above[at - 3] + 5 * above[at] + 3 * above[at + 3];
  return level < 0 ? 0 : level > 0xff00 ? 0xff00 : level;
}
