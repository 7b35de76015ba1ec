// An icon button that repeats, ever faster, while held. It stops when `onStep` returns false.
import { useEffect, useRef } from 'react';
import { IconButton } from '../../../../components/IconButton.js';
import { feelPick } from '../../../../services/haptics.js';

const HOLD_MS = 400;
const FIRST_PAUSE_MS = 160;
const SHORTEST_PAUSE_MS = 40;
const QUICKENING = 0.9;

export function RepeatButton({ onStep, ...button }) {
  const timer = useRef(null);
  const stop = () => clearTimeout(timer.current);
  useEffect(() => stop, [button.disabled]);

  function step() {
    feelPick();
    return onStep();
  }

  function repeat(pause) {
    if (step() === false) return;
    const nextPause = Math.max(SHORTEST_PAUSE_MS, pause * QUICKENING);
    timer.current = setTimeout(() => repeat(nextPause), pause);
  }

  return (
    <IconButton
      delayLongPress={HOLD_MS}
      onPress={step}
      onLongPress={() => repeat(FIRST_PAUSE_MS)}
      onPressOut={stop}
      {...button}
    />
  );
}
