// One board, with the lit color as numbered runs and the others faded.
import { useEffect, useMemo, useRef } from 'react';
import { runNumbers } from '../../../../../core/build/runs.js';
import { BAR_ROOM } from '../../../../components/BeadCanvas/CanvasBar.js';
import { BeadCanvas } from '../../../../components/BeadCanvas/index.js';

// Beads that are on the real board already are landmarks, so they show more than those to come.
const STRENGTH = { lit: 1, placed: 0.42, toCome: 0.13 };

export function BoardCanvas({ build: { board, color, ticked, row, readRow } }) {
  const canvas = useRef(null);
  const numbers = useMemo(() => runNumbers(board, color), [board, color]);
  const strengths = useMemo(() => {
    const strengthOf = ({ index, key }) => {
      if (color === null || index === color) return STRENGTH.lit;
      return ticked.has(key) ? STRENGTH.placed : STRENGTH.toCome;
    };
    return Object.fromEntries(board.steps.map((step) => [step.index, strengthOf(step)]));
  }, [board, color, ticked]);

  useEffect(() => {
    canvas.current.fit();
  }, [board.number]);
  useEffect(() => {
    const region = { x: 0, y: row, width: board.width, height: 1 };
    canvas.current.setSelection(row === null ? null : region);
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
      onTap={({ y }) => readRow(y === row ? null : y)}
    />
  );
}
