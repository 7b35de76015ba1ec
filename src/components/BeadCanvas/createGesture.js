// Feeds touches.js from a manual gesture, and adds the two events that come of waiting:
// linger and longPress, each with the finger's point.
import { Gesture } from 'react-native-gesture-handler';
import { fingersDown, fingersLost, fingersMove, fingersUp, restingFinger } from './touches.js';

const LINGER_MS = 160;
const LONG_PRESS_MS = 500;

/** `touch` is a shared value that holds the touch in progress, and `emit` is a worklet. */
export function createGesture({ touch, draws, emit }) {
  const emitIfResting = (event, startedAt, delay) => {
    'worklet';
    setTimeout(() => {
      const point = restingFinger(touch.get(), startedAt);
      if (point) emit(event, point);
    }, delay);
  };

  return Gesture.Manual()
    .onTouchesDown(({ changedTouches }, manager) => {
      const time = Date.now();
      const isFirst = touch.get() === null;
      touch.set(fingersDown(touch.get(), changedTouches, { time, draws }, emit));
      if (!isFirst) return;
      manager.activate();
      emitIfResting('linger', time, LINGER_MS);
      emitIfResting('longPress', time, LONG_PRESS_MS);
    })
    .onTouchesMove(({ changedTouches }) => {
      touch.set(fingersMove(touch.get(), changedTouches, emit));
    })
    .onTouchesUp(({ changedTouches }, manager) => {
      touch.set(fingersUp(touch.get(), changedTouches, { time: Date.now() }, emit));
      if (touch.get() === null) manager.end();
    })
    .onTouchesCancelled((_, manager) => {
      if (touch.get() === null) return;
      touch.set(fingersLost(touch.get(), emit));
      // iOS leaves a manual gesture active when its touches are cancelled.
      manager.end();
    });
}
