// The two families of LED screen, which share their Bluetooth service but not their messages.
// docs/led-screens.md describes both.
import { crc32, message, toBlocks, uint32 } from './bytes.js';
import { encodePng } from './encodePng.js';

const size = (width, height) => ({ width, height });
const timeOf = (date) => [date.getHours(), date.getMinutes(), date.getSeconds()];

export const iDotMatrix = {
  name: 'iDotMatrix',
  namePrefix: 'IDM-',
  // Setting the clock is what makes the screen name its model.
  greeting: (now) => {
    const day = [now.getFullYear() - 2000, now.getMonth() + 1, now.getDate(), now.getDay() || 7];
    return message([0x01, 0x80, ...day, ...timeOf(now)]);
  },
  modelByte: 7,
  sizeByModel: { 1: size(16, 16), 3: size(32, 32), 4: size(64, 64), 6: size(48, 24) },
  startDrawing: message([0x04, 0x01, 1]),
  stopDrawing: message([0x04, 0x01, 0]),
  encode: ({ rgb }) => rgb,
  blocksOf: (rgb) => toBlocks(rgb, { command: 0, blockSize: 4096 }),
  acceptedStatuses: [0, 1, 2],
};

// A slot over 100 shows the picture without storing it. Bad data in a stored one can brick a screen.
const SHOW_ONLY = 0x65;

export const iPixel = {
  name: 'iPixel Color',
  namePrefix: 'LED_BLE_',
  greeting: (now) => message([0x01, 0x80, ...timeOf(now), 0]),
  modelByte: 4,
  sizeByModel: {
    0x80: size(64, 64),
    0x81: size(32, 32),
    0x82: size(32, 16),
    0x83: size(64, 16),
    0x84: size(96, 16),
    0x85: size(64, 20),
    0x86: size(128, 32),
    0x87: size(144, 16),
    0x88: size(192, 16),
    0x89: size(48, 24),
    0x8a: size(64, 32),
    0x8b: size(96, 32),
    0x8c: size(128, 32),
    0x8d: size(96, 32),
    0x8e: size(160, 32),
    0x8f: size(192, 32),
    0x90: size(256, 32),
    0x91: size(320, 32),
    0x92: size(384, 32),
    0x93: size(448, 32),
  },
  encode: encodePng,
  blocksOf: (png) =>
    toBlocks(png, { command: 2, blockSize: 12288, details: [...uint32(crc32(png)), 0, SHOW_ONLY] }),
  acceptedStatuses: [0, 1, 3],
};

/** The family of a screen that advertises this name, if any. */
export const familyOf = (name) =>
  [iDotMatrix, iPixel].find(({ namePrefix }) => name?.startsWith(namePrefix));

export const sizeLabel = ({ width, height }) => `${width}×${height}`;

/** Each size that a family comes in, smallest first. */
export function sizesOf({ sizeByModel }) {
  const byLabel = new Map(Object.values(sizeByModel).map((each) => [sizeLabel(each), each]));
  return [...byLabel.values()].sort((a, b) => a.width - b.width || a.height - b.height);
}
