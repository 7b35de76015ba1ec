// Moves the picture one fine step. Held, it keeps going, and the whole hold is one undo step.
import { useEffect, useRef } from 'react';
import { nudgeUnderlay } from '../../../../../core/underlay/place.js';
import { IconButton } from '../../../../components/IconButton.js';

const HOLD_MS = 350;
const REPEAT_MS = 50;

export function NudgeButton({ underlay: { value, board, preview, change }, step, ...button }) {
  const hold = useRef(null);
  useEffect(() => () => clearInterval(hold.current?.timer), []);

  function repeat() {
    hold.current.placed = nudgeUnderlay(hold.current.placed, board, step);
    preview(hold.current.placed);
  }

  function start() {
    hold.current = { placed: value, timer: setInterval(repeat, REPEAT_MS) };
    repeat();
  }

  function stop() {
    if (!hold.current) return;
    clearInterval(hold.current.timer);
    change(hold.current.placed);
    hold.current = null;
  }

  return (
    <IconButton
      size={20}
      delayLongPress={HOLD_MS}
      onPress={() => change(nudgeUnderlay(value, board, step))}
      onLongPress={start}
      onPressOut={stop}
      {...button}
    />
  );
}
