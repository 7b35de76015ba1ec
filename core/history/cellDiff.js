// The difference between two equally long grids, as bytes. It holds each changed cell's old value
// XOR its new one, so the same bytes both undo and redo. docs/editor.md gives the layout.
// Both functions also keep `counts`, the beads of each color, so that no step recounts the board.
const LONG_NUMBER = 255;
// Its own value, and its share of the span's two numbers.
const MAX_BYTES_PER_CELL = 5;

function writeNumber(bytes, at, number) {
  if (number < LONG_NUMBER) {
    bytes[at] = number;
    return at + 1;
  }
  bytes[at] = LONG_NUMBER;
  bytes[at + 1] = number;
  bytes[at + 2] = number >> 8;
  bytes[at + 3] = number >> 16;
  return at + 4;
}

/** Looks only at the cells `from` up to `to`, where the caller knows that no others changed. */
export function diffCells(before, after, counts, { from = 0, to = after.length } = {}) {
  const bytes = new Uint8Array((Math.max(0, to - from) + 2) * MAX_BYTES_PER_CELL);
  let size = 0;
  for (let start = from, lastEnd = 0; ; start = lastEnd) {
    while (start < to && before[start] === after[start]) start++;
    if (start >= to) return bytes.subarray(0, size);

    const oldColor = before[start];
    const newColor = after[start];
    let end = start + 1;
    while (before[end] === oldColor && after[end] === newColor) end++;
    const isRun = end - start > 1;
    if (!isRun) while (before[end] !== after[end]) end++;

    size = writeNumber(bytes, size, start - lastEnd);
    size = writeNumber(bytes, size, (end - start) * 2 + (isRun ? 1 : 0));
    for (let i = start, stride = isRun ? end - start : 1; i < end; i += stride) {
      const was = before[i];
      const now = after[i];
      // Without a JIT, a call for each cell shows in a large step.
      if ((was ^ now) < LONG_NUMBER) bytes[size++] = was ^ now;
      else size = writeNumber(bytes, size, was ^ now);
      counts[was] -= stride;
      counts[now] += stride;
    }
    lastEnd = end;
  }
}

export function applyDiff(cells, bytes, counts) {
  let at = 0;
  const readNumber = () => {
    const first = bytes[at++];
    return first < LONG_NUMBER ? first : bytes[at++] | (bytes[at++] << 8) | (bytes[at++] << 16);
  };
  for (let i = 0, size = bytes.length; at < size;) {
    i += readNumber();
    const header = readNumber();
    const end = i + (header >> 1);
    for (const stride = header & 1 ? end - i : 1; i < end; i += stride) {
      const oldColor = cells[i];
      const newColor = oldColor ^ readNumber();
      if (stride === 1) cells[i] = newColor;
      else cells.fill(newColor, i, end);
      counts[oldColor] -= stride;
      counts[newColor] += stride;
    }
  }
}
