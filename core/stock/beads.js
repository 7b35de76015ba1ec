// A bead is brand + size + code: Hama Mini and Midi share codes but not jars, while the two MARD
// palettes share their beads.
import { PALETTES } from '../palettes/index.js';

const rangeOf = (palette) => `${palette.brand}|${palette.beadSizeMm}`;

export const beadKey = (palette, color) => `${rangeOf(palette)}|${color.code}`;

function listBeads() {
  const beads = new Map();
  let order = 0;
  // Where palettes overlap the later, larger one stays, so all MARD beads name the same palette.
  for (const palette of PALETTES) {
    const range = rangeOf(palette);
    for (const color of palette.colors) {
      const key = `${range}|${color.code}`;
      beads.set(key, { key, range, palette, color, order: order++ });
    }
  }
  return beads;
}

let beadsByKey;

/** `{ key, range, palette, color, order }`, or undefined for a bead that no palette has. */
export const getBead = (key) => (beadsByKey ??= listBeads()).get(key);

export const beadOf = (palette, color) => getBead(beadKey(palette, color));
