// The framing that both families of LED screen share. Their numbers are little-endian.

const FIRST_BLOCK = 0;
const LATER_BLOCK = 2;

export const uint32 = (value) => [0, 8, 16, 24].map((shift) => (value >>> shift) & 255);

/** Every message begins with its own whole length. */
export function message(header, data = []) {
  const bytes = new Uint8Array(2 + header.length + data.length);
  bytes.set([bytes.length & 255, bytes.length >> 8, ...header]);
  bytes.set(data, 2 + header.length);
  return bytes;
}

/** A reply repeats the two command bytes of the message that it answers. */
export const answers = (reply, sent) => reply[2] === sent[2] && reply[3] === sent[3];

export const statusOf = (reply) => reply[4];

export const brightnessMessage = (percent) => message([0x04, 0x80, percent]);

/** The messages that carry `data`, each with `details` at the end of its header. */
export function toBlocks(data, { command, blockSize, details = [] }) {
  return Array.from({ length: Math.ceil(data.length / blockSize) }, (_, block) =>
    message(
      [command, 0, block === 0 ? FIRST_BLOCK : LATER_BLOCK, ...uint32(data.length), ...details],
      data.subarray(block * blockSize, (block + 1) * blockSize),
    ),
  );
}

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++)
    remainder = (remainder >>> 1) ^ (remainder & 1 ? 0xedb88320 : 0);
  return remainder;
});

export function crc32(bytes) {
  let crc = -1;
  for (let i = 0; i < bytes.length; i++) crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[i]) & 255];
  return ~crc >>> 0;
}
