// Ties a stored history to the exact pattern that it leads to. Steps applied to any other
// pattern, such as a version that sync brought, would scramble it.

// The largest prime below 2³⁷, so that every product stays exact.
const MODULUS = 137_438_953_447;
const MULTIPLIER = 48_271;

export function fingerprint({ width, height, paletteId, cells }) {
  let hash = 0;
  for (let i = 0, length = cells.length; i < length; i++) {
    hash = (hash * MULTIPLIER + cells[i]) % MODULUS;
  }
  return [width, height, paletteId, hash].join();
}
