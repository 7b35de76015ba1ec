// One board, with the lit color as numbered runs and the others faded.
import { useEffect, useMemo, useRef } from 'react';
import { runNumbers } from '../../../../../core/build/runs.js';
import { hexToLab } from '../../../../../core/color/index.js';
import { colorAt, getPalette } from '../../../../../core/palettes/index.js';
import { EMPTY } from '../../../../../core/pattern/limits.js';
import { BAR_ROOM } from '../../../../components/BeadCanvas/CanvasBar.js';
import { BeadCanvas } from '../../../../components/BeadCanvas/index.js';
import { useTheme } from '../../../../theme/index.js';

// Beads that are on the real board already are landmarks, so they show more than those to come.
const STRENGTH = { lit: 1, placed: 0.42, toCome: 0.15 };
const BOARD_SHADE = 0.62;

function fadesIntoBoard({ hex }, theme) {
  const { l: lightness, chroma } = hexToLab(hex);
  return chroma < 40 && (theme.isDark ? lightness < 45 : lightness > 82);
}

export function BoardCanvas({ build: { board, color, ticked, row, readRow } }) {
  const theme = useTheme();
  const canvas = useRef(null);
  const numbers = useMemo(() => runNumbers(board, color), [board, color]);
  const strengths = useMemo(() => {
    const strengthOf = ({ index, key }) => {
      if (color === null || index === color) return STRENGTH.lit;
      return ticked.has(key) ? STRENGTH.placed : STRENGTH.toCome;
    };
    const isShaded = color && fadesIntoBoard(colorAt(getPalette(board.paletteId), color), theme);
    return Object.fromEntries([
      [EMPTY, isShaded ? BOARD_SHADE : 0],
      ...board.steps.map((step) => [step.index, strengthOf(step)]),
    ]);
  }, [board, color, ticked, theme]);

  useEffect(() => {
    canvas.current.fit();
  }, [board.number]);
  useEffect(() => {
    const region = { x: 0, y: row, width: board.width, height: 1 };
    canvas.current.setSelection(row === null ? null : region);
    if (row !== null) canvas.current.revealRow(row);
  }, [row, board.width]);

  return (
    <BeadCanvas
      ref={canvas}
      pattern={board}
      view="runs"
      mode="hand"
      rulers
      boldEvery={5}
      numbers={numbers}
      strengths={strengths}
      bottomInset={BAR_ROOM}
      zoomBesideBar
      onTap={({ y }) => readRow(y === row ? null : y)}
    />
  );
}
