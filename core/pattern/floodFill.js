// Flood fill, a row's run at a time.

/** Sets the patch of equal cells around `start` to `value`, in place, and returns its size. */
export function floodFill(cells, width, start, value) {
  const target = cells[start];
  if (target === value) return 0;
  const { length } = cells;
  // Stretches still to search, three numbers each: from, to, and the step to the row beyond.
  const stretches = [start - width, start - width + 1, -width, start, start + 1, width];
  let filled = 0;
  for (let next = 0; next < stretches.length; next += 3) {
    const from = stretches[next];
    const to = stretches[next + 1];
    const onward = stretches[next + 2];
    if (from < 0 || from >= length) continue;
    const rowStart = from - (from % width);
    const rowEnd = rowStart + width;
    for (let i = from; i < to; i++) {
      if (cells[i] !== target) continue;
      let left = i;
      while (left > rowStart && cells[left - 1] === target) left--;
      while (i < rowEnd && cells[i] === target) i++;
      cells.fill(value, left, i);
      filled += i - left;
      stretches.push(left + onward, i + onward, onward);
      // The row behind needs a second look only where this run overhangs the last.
      if (left < from) stretches.push(left - onward, from - onward, -onward);
      if (i > to) stretches.push(to - onward, i - onward, -onward);
    }
  }
  return filled;
}
