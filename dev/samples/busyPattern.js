// A pattern as busy as a dithered photo, for benchmarks: 64 colors, and few neighbors alike.
import { DEFAULT_PALETTE_ID } from '../../core/palettes/index.js';
import { DEFAULT_BOARD_ID } from '../../core/pattern/boards.js';

export function busyPattern(width, height) {
  const cells = new Uint16Array(width * height).map((_, peg) => {
    const [x, y] = [(peg % width) / width, peg / width / height];
    const grain = Math.abs(Math.sin(peg * 12.9898) * 43758.5) % 8;
    return 1 + 3 * (Math.floor(70 * x + 40 * y * y + grain) % 64);
  });
  const title = `Busy ${width}×${height}`;
  return { title, width, height, cells, paletteId: DEFAULT_PALETTE_ID, boardId: DEFAULT_BOARD_ID };
}
