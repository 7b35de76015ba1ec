// The difference between two equally long grids, as bytes. It holds each changed cell's old value
// XOR its new one, so the same bytes both undo and redo. docs/editor.md gives the layout.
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
export function diffCells(before, after, { from = 0, to = after.length } = {}) {
  const bytes = new Uint8Array((Math.max(0, to - from) + 2) * MAX_BYTES_PER_CELL);
  let size = 0;
  let lastEnd = 0;
  for (let start = from; start < to; start++) {
    if (before[start] === after[start]) continue;
    const first = before[start] ^ after[start];
    let isUniform = true;
    let end = start + 1;
    for (; end < to; end++) {
      const change = before[end] ^ after[end];
      if (change === first) continue;
      if (change === 0) break;
      isUniform = false;
    }
    size = writeNumber(bytes, size, start - lastEnd);
    size = writeNumber(bytes, size, (end - start) * 2 + (isUniform ? 1 : 0));
    const lastWritten = isUniform ? start : end - 1;
    for (let i = start; i <= lastWritten; i++) {
      size = writeNumber(bytes, size, before[i] ^ after[i]);
    }
    start = lastEnd = end;
  }
  return bytes.subarray(0, size);
}

export function applyDiff(cells, bytes) {
  let at = 0;
  const readNumber = () => {
    const first = bytes[at++];
    return first < LONG_NUMBER ? first : bytes[at++] | (bytes[at++] << 8) | (bytes[at++] << 16);
  };
  for (let i = 0, size = bytes.length; at < size;) {
    i += readNumber();
    const header = readNumber();
    const end = i + (header >> 1);
    if (header & 1) {
      for (const change = readNumber(); i < end; i++) cells[i] ^= change;
    } else {
      for (; i < end; i++) cells[i] ^= readNumber();
    }
  }
}
