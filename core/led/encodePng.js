// A frame as an 8-bit RGB PNG. iPixel screens take no alpha channel, which Skia's encoder may add.
import { strToU8, zlibSync } from 'fflate';
import { crc32, uint32 } from './bytes.js';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];

const bigEndian = (value) => uint32(value).reverse();

function join(...parts) {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

function chunk(type, data) {
  const body = join(strToU8(type), data);
  return join(bigEndian(data.length), body, bigEndian(crc32(body)));
}

export function encodePng({ width, height, rgb }) {
  const rowLength = width * 3;
  // Each row begins with a 0, which says that it is not filtered.
  const rows = new Uint8Array((rowLength + 1) * height);
  for (let y = 0; y < height; y++) {
    rows.set(rgb.subarray(y * rowLength, (y + 1) * rowLength), y * (rowLength + 1) + 1);
  }
  return join(
    SIGNATURE,
    chunk('IHDR', [...bigEndian(width), ...bigEndian(height), ...EIGHT_BIT_RGB]),
    chunk('IDAT', zlibSync(rows, { level: 3 })),
    chunk('IEND', []),
  );
}
