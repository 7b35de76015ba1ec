// Where along one axis a picture changes color. In pixel art, that is only on the grid's lines.

const MAX_LINES = 160;
// A busy picture shows its grid, or its lack of one, in fewer lines than that.
const ENOUGH_CHANGES = 24000;
const MIN_RULING_HITS = 8;
const NOISE = 10;
const STRONG = 128;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

/**
 * For each x (or y, if not `across`): how strongly the pixels there differ from those before,
 * and in how many of the lines scanned they do.
 */
export function* edgeProfile({ width, height, pixels }, across) {
  const [length, lineCount] = across ? [width, height] : [height, width];
  const [step, lineStep] = across ? [1, width] : [width, 1];
  const strengths = new Array(length).fill(0);
  const hits = strengths.slice();
  let changes = 0;
  for (let turn = 0; turn < Math.min(lineCount, MAX_LINES) && changes < ENOUGH_CHANGES; turn++) {
    // Golden steps spread the lines evenly however early the scan stops.
    const line = lineCount > MAX_LINES ? Math.floor(((turn * GOLDEN) % 1) * lineCount) : turn;
    let at = line * lineStep;
    let before = pixels[at];
    for (let position = 1; position < length; position++) {
      const pixel = pixels[(at += step)];
      if (pixel === before) continue;
      changes++;
      let strength = (pixel ^ before) < 0 ? STRONG : 0;
      if ((pixel & before) < 0) {
        const red = (pixel & 255) - (before & 255);
        const green = ((pixel >> 8) & 255) - ((before >> 8) & 255);
        const blue = ((pixel >> 16) & 255) - ((before >> 16) & 255);
        // JPEG keeps brightness sharp and smears color, so brightness counts for more.
        const luma = 5 * red + 9 * green + 2 * blue;
        const tint = (red < green ? green - red : red - green) + (blue < 0 ? -blue : blue);
        strength = (((luma < 0 ? -luma : luma) + tint) >> 4) - NOISE;
      }
      if (strength > 0) {
        strengths[position] += strength < STRONG ? strength : STRONG;
        hits[position]++;
      }
      before = pixel;
    }
    yield turn / MAX_LINES;
  }
  return { strengths, hits };
}

/** Only the edges that run much further than those around them: a chart's ruling, not its codes. */
export function rulingOf({ hits }) {
  const fewest = Math.max(MIN_RULING_HITS, Math.max(...hits) / 4);
  return hits.map((count, at) => {
    if (count < fewest) return 0;
    const most = Math.max(...hits.slice(Math.max(0, at - 20), at + 21));
    return Math.max(0, 5 * count - 3 * most);
  });
}

/** The profile less its local floor, which leaves lines and drops texture and lettering. */
export function peaksOf(profile) {
  return profile.map((value, at) => {
    let floor = value;
    for (let near = at - 3; near <= at + 3 && floor > 0; near++) {
      if (near > 0 && near < profile.length && profile[near] < floor) floor = profile[near];
    }
    return value - floor;
  });
}
