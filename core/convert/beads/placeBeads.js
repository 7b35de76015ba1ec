// Gives each cell its nearest bead, with or without Floyd–Steinberg dithering.
import { createMatcher, hexToRgb } from '../../color/index.js';
import { NO_COLOR } from '../raster.js';

/** The mosaic's cells in the given beads. `dither` is the percentage of error that is passed on. */
export const placeBeads = (mosaic, beads, dither) =>
  dither ? placeDithered(mosaic, beads, dither) : placeNearest(mosaic, createMatcher(beads));

/** The mosaic's cells, each the bead that `beadFor` gives for its color. */
export function* placeNearest({ colors }, beadFor) {
  const cells = new Uint16Array(colors.length);
  for (let i = 0, count = colors.length; i < count; i++) {
    if ((i & 255) === 0) yield i / count;
    const rgb = colors[i];
    if (rgb !== NO_COLOR) cells[i] = beadFor(rgb).index;
  }
  return cells;
}

function* placeDithered({ width, height, colors }, beads, strength) {
  const nearest = createMatcher(beads.map((bead) => ({ ...bead, rgb: hexToRgb(bead.hex) })));
  const cells = new Uint16Array(colors.length);
  const sixteenth = strength / 1600;
  const wanted = [0, 0, 0];
  // Three channels a cell, and a spare cell at each end for the error that leaves the pattern.
  let errors = new Float64Array((width + 2) * 3);
  let below = errors.slice();
  for (let y = 0, i = 0; y < height; y++) {
    for (let slot = 3, end = i + width; i < end; i++, slot += 3) {
      const rgb = colors[i];
      // An empty peg takes no bead and passes no error on.
      if (rgb === NO_COLOR) continue;
      let target = 0;
      for (let channel = 0; channel < 3; channel++) {
        const level = ((rgb >> (16 - 8 * channel)) & 255) + errors[slot + channel];
        const clamped = level < 0 ? 0 : level > 255 ? 255 : level;
        wanted[channel] = clamped;
        target = (target << 8) | (clamped + 0.5);
      }
      const bead = nearest(target);
      cells[i] = bead.index;
      for (let channel = 0, at = slot; channel < 3; channel++, at++) {
        const error = (wanted[channel] - ((bead.rgb >> (16 - 8 * channel)) & 255)) * sixteenth;
        errors[at + 3] += error * 7;
        below[at - 3] += error * 3;
        below[at] += error * 5;
        below[at + 3] = error;
      }
    }
    [errors, below] = [below, errors.fill(0)];
    yield y / height;
  }
  return cells;
}
