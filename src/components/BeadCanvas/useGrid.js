// The pattern's cells and colors as textures, in a value that the UI thread paints from.
import { useCallback, useLayoutEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getPalette } from '../../../core/palettes/index.js';
import { wholeRegion } from '../../../core/pattern/regions.js';
import { cellsTexture, colorsTexture } from './textures.js';

export function useGrid({ cells, width, height, paletteId }, strengths) {
  const grid = useSharedValue(null);
  const colors = useMemo(
    () => colorsTexture(getPalette(paletteId), strengths),
    [paletteId, strengths],
  );
  // Size, cells and colors travel together, so that no frame mixes two patterns.
  const redraw = useCallback(() => {
    const size = { width, height };
    grid.set({ ...wholeRegion(size), colors, cells: cellsTexture({ ...size, cells }) });
  }, [grid, cells, width, height, colors]);
  useLayoutEffect(redraw, [redraw]);
  return { grid, redraw };
}
