// Ties a stored history to the exact pattern that it leads to. Steps applied to any other
// pattern, such as a version that sync brought, would scramble it.

// Two remainders by different primes, small enough for every product to stay exact.
const PRIME_A = 2_147_483_647;
const PRIME_B = 2_147_483_629;

export function fingerprint({ width, height, paletteId, cells }) {
  let a = 0;
  let b = 0;
  for (let i = 0, length = cells.length; i < length; i++) {
    a = (a * 48_271 + cells[i]) % PRIME_A;
    b = (b * 69_621 + cells[i]) % PRIME_B;
  }
  return [width, height, paletteId, a, b].join();
}
