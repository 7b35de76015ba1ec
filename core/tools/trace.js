// Lays on each peg the bead nearest to the picture beneath it.
import { followWithNib } from './shapes.js';

export const trace = {
  options: ['size', 'traceColors'],
  begin(draft, { size, beadFromUnderlay }, origin) {
    const { width, height } = draft;
    const isTraced = new Uint8Array(width * height);
    return followWithNib(origin, size, (y, left, right) => {
      if (!beadFromUnderlay || y < 0 || y >= height) return;
      for (let x = Math.max(0, left); x <= right && x < width; x++) {
        if (isTraced[y * width + x]) continue;
        isTraced[y * width + x] = 1;
        const bead = beadFromUnderlay(x, y);
        if (bead) draft.paintRow(y, x, x, bead);
      }
    });
  },
};
