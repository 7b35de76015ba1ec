// A pretend LED screen. It takes the bytes that a real one would, and decodes them by itself.
import { unzlibSync } from 'fflate';

function decodePng(png) {
  const view = new DataView(png.buffer, png.byteOffset);
  const rowLength = view.getUint32(16) * 3 + 1;
  const rows = unzlibSync(png.subarray(41, 41 + view.getUint32(33)));
  return rows.filter((_, i) => i % rowLength > 0);
}

const UPLOADS = {
  0: { headerLength: 9, next: 2, done: 1, decode: (rgb) => rgb },
  2: { headerLength: 15, next: 1, done: 3, decode: decodePng },
};

/**
 * `model` is the byte that it names itself by, or null if it keeps silent. A test can set
 * `acksToLose`, `ackStatus`, `ackDelayMs`, `repeatsAcks`, `dropsAfterWrites` and `isInRange`.
 */
export function createFakePanel({ name, model, mtu = 185, onChange = () => {}, ...facts }) {
  const isIDotMatrix = name.startsWith('IDM-');
  let unread = [];
  let upload = [];

  const panel = {
    ...facts,
    id: `id-${name}`,
    name,
    mtu,
    isInRange: true,
    isConnected: false,
    isDrawing: !isIDotMatrix,
    brightness: 100,
    acksToLose: 0,
    dropsAfterWrites: Infinity,
    writeSizes: [],
    messages: [],
    frames: [],

    setConnected(isConnected) {
      panel.isConnected = isConnected;
      unread = [];
      onChange(panel);
    },

    /** Takes one write, and gives the reply if it completes a message that has one. */
    receive(piece) {
      panel.writeSizes.push(piece.length);
      unread.push(...piece);
      if (unread.length < unread[0] + unread[1] * 256) return null;
      const message = unread.splice(0);
      panel.messages.push(message);
      const reply = message[3] === 0 ? takeBlock(message) : obey(message);
      onChange(panel);
      return reply && [reply.length + 4, 0, message[2], message[3], ...reply];
    },
  };

  function obey([, , command, group, value]) {
    if (command === 1 && model === null) return null;
    if (command === 1) return isIDotMatrix ? [5, 9, 1, model, 0] : [model, 6, 50, 0, 0, 1, 0];
    if (group === 0x80) panel.brightness = value;
    else panel.isDrawing = value === 1;
    return [1];
  }

  function takeBlock(message) {
    const { headerLength, next, done, decode } = UPLOADS[message[2]];
    upload = [...(message[4] === 0 ? [] : upload), ...message.slice(headerLength)];
    const isWhole = upload.length === message[5] + message[6] * 256 + message[7] * 65536;
    if (isWhole && panel.isDrawing) panel.frames.push([...decode(Uint8Array.from(upload))]);
    if (panel.acksToLose === 0) return [panel.ackStatus ?? (isWhole ? done : next)];
    panel.acksToLose--;
    return null;
  }

  return panel;
}
