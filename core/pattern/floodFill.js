// Flood fill, a row's run at a time.

/** Sets the patch of equal cells around `start` to `value`, in place, and returns its size. */
export function floodFill(cells, width, start, value) {
  const target = cells[start];
  if (target === value) return 0;
  const { length } = cells;
  const seeds = [start];
  let waiting = 1;
  let filled = 0;
  while (waiting) {
    let from = seeds[--waiting];
    if (cells[from] !== target) continue;
    const rowStart = from - (from % width);
    const rowEnd = rowStart + width;
    let to = from;
    while (to < rowEnd && cells[to] === target) cells[to++] = value;
    while (from > rowStart && cells[from - 1] === target) cells[--from] = value;
    filled += to - from;
    const lastShift = rowEnd < length ? width : -width;
    for (let shift = rowStart ? -width : width; shift <= lastShift; shift += 2 * width) {
      for (let i = from + shift, end = to + shift; i < end; i++) {
        if (cells[i] !== target) continue;
        seeds[waiting++] = i;
        while (i < end && cells[i] === target) i++;
      }
    }
  }
  return filled;
}
