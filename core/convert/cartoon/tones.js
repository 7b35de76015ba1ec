// Pixels as brightness and two tints. JPEG smears tint across edges, so it counts for less here.

// Blends are looked for only among the most used fills, and the lines.
const MAIN_INKS = 8;

export function toneOf(pixel) {
  const red = pixel & 255;
  const blue = (pixel >> 16) & 255;
  const luma = (77 * red + 150 * ((pixel >> 8) & 255) + 29 * blue) >> 8;
  return { luma, redness: (red - luma) >> 1, blueness: (blue - luma) >> 1 };
}

/** How far a tone is from the nearest mix of two others. */
export function distanceToBlend(tone, from, to) {
  const alongLuma = to.luma - from.luma;
  const alongRed = to.redness - from.redness;
  const alongBlue = to.blueness - from.blueness;
  const luma = tone.luma - from.luma;
  const red = tone.redness - from.redness;
  const blue = tone.blueness - from.blueness;
  const length = alongLuma * alongLuma + alongRed * alongRed + alongBlue * alongBlue;
  const along = luma * alongLuma + red * alongRed + blue * alongBlue;
  const mix = along <= 0 ? 0 : along >= length ? 1 : along / length;
  const squared = luma * luma + red * red + blue * blue - mix * (2 * along - mix * length);
  return squared > 0 ? Math.sqrt(squared) : 0;
}

export const toneDistance = (first, second) => distanceToBlend(first, second, second);

/** The two inks whose mix is nearest to `tone`, or null if none comes `within` that distance. */
export function nearestBlend(tone, inks, within) {
  const main = inks.filter((ink, rank) => rank < MAIN_INKS || ink.isLine);
  let pair = null;
  let least = within;
  for (const dark of main) {
    if (dark.luma > tone.luma) continue;
    for (const light of main) {
      if (light.luma <= tone.luma) continue;
      const distance = distanceToBlend(tone, dark, light);
      if (distance < least) {
        pair = [dark, light];
        least = distance;
      }
    }
  }
  return pair;
}

/** The position in `tones` of the one nearest to `tone`. */
export function nearestTone(tones, { luma, redness, blueness }) {
  let nearest = 0;
  let least = 1 << 20;
  for (let i = 0; i < tones.length; i++) {
    const other = tones[i];
    const dark = other.luma - luma;
    if (dark * dark >= least) continue;
    const red = other.redness - redness;
    const blue = other.blueness - blueness;
    const distance = dark * dark + red * red + blue * blue;
    if (distance < least) {
      nearest = i;
      least = distance;
    }
  }
  return nearest;
}
