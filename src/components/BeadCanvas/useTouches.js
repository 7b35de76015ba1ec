// What each touch does. Panning and zooming stay on the UI thread; JavaScript hears only of
// taps and of a stroke reaching another peg.
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragUnderlay } from '../../../core/underlay/place.js';
import { isOnBoard, moveCamera, pegAt, toPegs } from './camera.js';
import { createGesture } from './createGesture.js';
import { loupeSide } from './paint/loupe.js';

/** A function of fixed identity that calls the newest handler of a name. */
function useNotify(handlers) {
  const [newest] = useState(() => new Map());
  useLayoutEffect(() => {
    Object.entries(handlers).forEach(([name, handler]) => newest.set(name, handler));
  });
  return useCallback((name, value) => newest.get(name)?.(value), [newest]);
}

export function useTouches({ mode, camera, stage, size, aim, underlay, draft, handlers }) {
  const notify = useNotify(handlers);
  const touch = useSharedValue(null);
  const lastPeg = useSharedValue(null);
  const grabbed = useSharedValue(null);

  return useMemo(() => {
    const aimAt = (point) => {
      'worklet';
      const side = loupeSide(aim.get()?.side ?? 'left', point, size.width);
      aim.set({ ...pegAt(camera.get(), point), side });
    };

    const stroke = (event, point) => {
      'worklet';
      if (!point) {
        aim.set(null);
        return scheduleOnRN(notify, event === 'strokeEnd' ? 'onStrokeEnd' : 'onStrokeCancel');
      }
      const peg = pegAt(camera.get(), point);
      const moves = event === 'strokeMove';
      const isSamePeg = moves && peg.x === lastPeg.get().x && peg.y === lastPeg.get().y;
      if (moves && !(isSamePeg && aim.get())) aimAt(point);
      if (isSamePeg) return;
      lastPeg.set(peg);
      scheduleOnRN(notify, moves ? 'onStrokeMove' : 'onStrokeStart', peg);
    };

    const dragPicture = (event, motion) => {
      'worklet';
      const { camera: view, underlay: held } = grabbed.get();
      if (event === 'drag') {
        const inPegs = { ...motion, from: toPegs(view, motion.from), to: toPegs(view, motion.to) };
        draft.set(dragUnderlay(held, stage.board, inPegs));
      } else if (event === 'dragCancel') draft.set(null);
      else if (draft.get()) scheduleOnRN(notify, 'onUnderlayChange', draft.get());
    };

    const drag = (event, motion) => {
      'worklet';
      if (event === 'dragStart') {
        const held = mode === 'adjust' ? (draft.get() ?? underlay) : null;
        grabbed.set({ camera: camera.get(), underlay: held });
      } else if (grabbed.get().underlay) dragPicture(event, motion);
      else if (event === 'drag') camera.set(moveCamera(grabbed.get().camera, stage, motion));
    };

    const notifyOnPeg = (name, point) => {
      'worklet';
      const peg = pegAt(camera.get(), point);
      if (isOnBoard(peg, stage.board)) scheduleOnRN(notify, name, peg);
    };

    const emit = (event, value) => {
      'worklet';
      if (event.startsWith('stroke')) stroke(event, value);
      else if (event.startsWith('drag')) drag(event, value);
      else if (event === 'linger') aimAt(value);
      else if (event === 'longPress') notifyOnPeg('onLongPress', value);
      else if (event === 'tap') notifyOnPeg('onTap', value);
      else if (value === 2) scheduleOnRN(notify, 'onTwoFingerTap');
      else if (value === 3) scheduleOnRN(notify, 'onThreeFingerTap');
    };

    return createGesture({ touch, draws: mode === 'draw', emit });
  }, [mode, camera, stage, size, aim, underlay, draft, notify, touch, lastPeg, grabbed]);
}
