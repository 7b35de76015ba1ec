// The part of the scene that changes only with a React render.
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { getBoard } from '../../../core/pattern/boards.js';
import { useTheme } from '../../theme/index.js';
import { inkFor } from './inkFor.js';
import { getEffect } from './shaders/index.js';
import { useLettering } from './useLettering.js';

export function useScenery(options) {
  const { pattern, size, view, mode, framed, rulers, boldEvery = 0 } = options;
  const { leftRight, upDown } = options.mirrorLines ?? {};
  const boardPegs = options.boardGuides ? getBoard(pattern.boardId).pegs : 0;
  const theme = useTheme();
  const { fonts, labels } = useLettering(options);
  const adjusting = mode === 'adjust';
  const guides = useMemo(
    () => ({ boldEvery, boardPegs, leftRight, upDown, onChart: view === 'chart' }),
    [boldEvery, boardPegs, leftRight, upDown, view],
  );
  return useMemo(
    () => ({
      area: { x: 0, y: 0, ...size },
      pixelRatio: PixelRatio.get(),
      effect: getEffect(view),
      ink: inkFor(theme),
      framed,
      rulers,
      guides,
      fonts,
      labels,
      adjusting,
    }),
    [size, view, theme, framed, rulers, guides, fonts, labels, adjusting],
  );
}
