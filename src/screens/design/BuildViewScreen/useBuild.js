// Where the crafter is in a build: which board, which color, which row, and what is ticked off.
import { useCallback, useMemo } from 'react';
import { beadsPlaced, nextBoard, nextStep, planBuild } from '../../../../core/build/plan.js';
import { feelSuccess } from '../../../services/haptics.js';
import { NOT_STARTED } from '../../../services/storage/buildRecords.js';

export function useBuild(pattern, progress, save) {
  const boards = useMemo(() => planBuild(pattern), [pattern]);
  const ticked = useMemo(() => new Set(progress.ticks), [progress.ticks]);
  const beads = useMemo(() => beadsPlaced(boards, ticked), [boards, ticked]);
  // The pattern may have been edited since, so the stored place is only a wish.
  const board =
    boards.find(({ number, steps }) => number === progress.board && steps.length > 0) ??
    nextBoard(boards, ticked) ??
    boards[0];
  const wished = board.steps.find(({ index }) => index === progress.color);
  const step = progress.color === null ? undefined : (wished ?? nextStep(board, ticked));
  const boardNumber = board.number;
  const color = step?.index ?? null;

  const update = (changes) => save({ board: boardNumber, color, ...changes });
  const light = useCallback(
    (index) => save({ board: boardNumber, color: index }),
    [boardNumber, save],
  );
  const keysOf = (steps) => steps.map(({ key }) => key);

  /** Ticks off the lit color, or the whole board when all are lit, and lights what is next. */
  function tick() {
    const now = new Set([...ticked, ...keysOf(step ? [step] : board.steps)]);
    feelSuccess();
    update({ ticks: [...now], color: nextStep(board, now, step)?.index ?? null, row: null });
  }

  return {
    boards,
    board,
    step,
    color,
    ticked,
    beads,
    row: progress.row < board.height ? progress.row : null,
    isBoardDone: !nextStep(board, ticked),
    boardToDo: nextBoard(boards, ticked, board),
    tick,
    untick: () => update({ ticks: progress.ticks.filter((key) => key !== step.key) }),
    light,
    readRow: (row) => update({ row }),
    openBoard: ({ number }) => update({ board: number, color: undefined, row: null }),
    startOver: () => save(NOT_STARTED),
  };
}
