// Finds where a line of pixels crosses something narrow and dark.

const MIN_DEPTH = 28;
const BLUR = 4;

/**
 * Calls `onDip(from, to, lowest, depth)` for each dip in `levels` that is at most `maxLength` long
 * at half its depth. It covers `from` up to, but not including, `to`.
 */
export function findDips(levels, maxLength, onDip) {
  const count = levels.length;
  let high = levels[0];
  for (let at = 1; at < count; at++) {
    const level = levels[at];
    if (level > high) high = level;
    else if (level <= high - MIN_DEPTH) {
      at = followDip(levels, at, high, maxLength, onDip);
      high = levels[at];
    }
  }
}

/** Follows a fall from `high`, and gives the position to carry on from. */
function followDip(levels, fall, high, maxLength, onDip) {
  const limit = Math.min(levels.length, fall + Math.ceil(maxLength) + BLUR);
  let lowest = fall;
  let low = levels[fall];
  let end = 0;
  let rise = 0;
  for (let at = fall + 1; at < limit; at++) {
    const level = levels[at];
    // A small rise may be JPEG ripple inside the line, so it ends the dip only if no large one follows.
    const isLarge = (level - low) * 3 >= Math.min(high, 255) - low;
    if (level >= low + MIN_DEPTH && (isLarge || end === 0)) {
      end = at;
      rise = Math.max(MIN_DEPTH, (Math.min(level, high) - low) >> 1);
      if (isLarge) break;
    } else if (level < low && end === 0) low = levels[(lowest = at)];
  }
  if (end === 0) {
    // It was the edge of a dark area. A darker line may still lie just inside.
    let foot = fall;
    while (levels[foot + 1] < levels[foot] - 2) foot++;
    return foot;
  }

  while (levels[end + 1] > levels[end] + 2) end++;
  let start = lowest;
  while (levels[start] < low + rise) start--;
  while (start > 0 && levels[start - 1] > levels[start] + 2) start--;
  const depth = Math.min(levels[start], levels[end]) - low;
  const half = low + (depth >> 1);
  let from = lowest;
  let to = lowest + 1;
  while (levels[from - 1] <= half) from--;
  while (levels[to] <= half) to++;
  if (to - from <= maxLength) onDip(from, to, lowest, depth);
  return end;
}
