// Cells as short text, for storage and the API: all low bytes, then all high bytes, deflated, in base64.
import base64 from 'base64-js';
import { Deflate, inflateSync } from 'fflate';
import { finish } from '../convert/stages.js';
import { getPalette } from '../palettes/index.js';
import { Problem } from '../Problem.js';
import { MAX_HEIGHT, MAX_WIDTH } from './limits.js';

// Each takes about 3 ms without a JIT. Base64 turns three bytes at a time into text.
const DEFLATED_AT_ONCE = 2048;
const ENCODED_AT_ONCE = 3 * 4096;

function toBytes(cells) {
  const { length } = cells;
  const bytes = new Uint8Array(length * 2);
  bytes.set(cells);
  let highBits = 0;
  for (let i = 0; i < length; i++) highBits |= bytes[length + i] = cells[i] >> 8;
  // Most patterns use no index past 255, and then the high bytes are left out.
  return highBits ? bytes : bytes.subarray(0, length);
}

/** packCells as a generator of short steps, for packing while the user draws. */
export function* packCellsInSteps(cells) {
  const bytes = toBytes(cells);
  let deflated = new Uint8Array(0);
  const stream = new Deflate({ level: 1, mem: 4 }, (chunk) => {
    const longer = new Uint8Array(deflated.length + chunk.length);
    longer.set(deflated);
    longer.set(chunk, deflated.length);
    deflated = longer;
  });
  for (let at = 0; at < bytes.length; at += DEFLATED_AT_ONCE) {
    yield;
    const isLast = at + DEFLATED_AT_ONCE >= bytes.length;
    stream.push(bytes.subarray(at, at + DEFLATED_AT_ONCE), isLast);
    if (!isLast) stream.flush();
  }
  let text = '';
  for (let at = 0; at < deflated.length; at += ENCODED_AT_ONCE) {
    yield;
    text += base64.fromByteArray(deflated.subarray(at, at + ENCODED_AT_ONCE));
  }
  return text;
}

export const packCells = (cells) => finish(packCellsInSteps(cells));

const isWithin = (value, max) => Number.isInteger(value) && value >= 1 && value <= max;

function decode({ width, height, paletteId, packedCells }) {
  if (!isWithin(width, MAX_WIDTH) || !isWithin(height, MAX_HEIGHT))
    throw new RangeError('Bad size');
  const length = width * height;
  // One spare byte shows an overlong stream without letting it grow.
  const bytes = inflateSync(base64.toByteArray(packedCells), {
    out: new Uint8Array(length * 2 + 1),
  });
  const hasHighBytes = bytes.length === length * 2;
  if (!hasHighBytes && bytes.length !== length) throw new RangeError('Wrong number of cells');
  const cells = new Uint16Array(bytes.subarray(0, length));
  const lastIndex = getPalette(paletteId).colors.length;
  for (let i = 0; i < length; i++) {
    if (hasHighBytes) cells[i] |= bytes[length + i] << 8;
    if (cells[i] > lastIndex) throw new RangeError('Color outside the palette');
  }
  return cells;
}

/** The cells of a packed pattern, checked against its size and palette. */
export function unpackCells(packedPattern) {
  try {
    return decode(packedPattern);
  } catch (cause) {
    throw new Problem('patterns.unreadable', {}, { cause });
  }
}
