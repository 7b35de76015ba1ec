// Holds the camera on the UI thread, and keeps it right when the canvas or the pattern changes size.
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { wholeRegion } from '../../../core/pattern/regions.js';
import { GUTTER } from '../../theme/index.js';
import { fitCamera, isFitted, middleOf, moveCamera } from './camera.js';
import { RIM, RULER } from './paint/rulers.js';

const GLIDE = { duration: 200 };

function roomIn(size, { framed, rulers, bottomInset }) {
  const far = framed ? GUTTER + RIM : 0;
  const near = rulers ? RULER + RIM + 2 : far;
  return {
    x: near,
    y: near,
    width: Math.max(1, Math.floor(size.width) - near - far),
    height: Math.max(1, Math.floor(size.height) - near - Math.max(far, bottomInset)),
  };
}

export function useCamera({ size, pattern: { width, height }, framed, rulers, bottomInset }) {
  const stage = useMemo(
    () => ({
      room: roomIn(size, { framed, rulers, bottomInset }),
      board: wholeRegion({ width, height }),
    }),
    [size, width, height, framed, rulers, bottomInset],
  );
  const camera = useSharedValue(fitCamera(stage));
  const lastStage = useRef(stage);

  useLayoutEffect(() => {
    const before = lastStage.current;
    if (before === stage) return;
    lastStage.current = stage;
    const isSameBoard = before.board.width === width && before.board.height === height;
    const now = camera.get();
    const inPlace = { from: now, to: now, zoom: 1 };
    const keepsView = isSameBoard && !isFitted(now, before);
    camera.set(keepsView ? moveCamera(now, stage, inPlace) : fitCamera(stage));
  }, [camera, stage, width, height]);

  const fit = () => camera.set(withTiming(fitCamera(stage), GLIDE));

  function zoomBy(zoom) {
    const middle = middleOf(stage.room);
    const zoomed = moveCamera(camera.get(), stage, { from: middle, to: middle, zoom });
    camera.set(withTiming(zoomed, GLIDE));
  }

  function revealRow(row) {
    const now = camera.get();
    const middle = middleOf(stage.room);
    const from = { x: middle.x, y: now.y + (row + 0.5) * now.scale };
    if (2 * Math.abs(from.y - middle.y) + now.scale <= stage.room.height + 2) return;
    camera.set(withTiming(moveCamera(now, stage, { from, to: middle, zoom: 1 }), GLIDE));
  }

  return { camera, stage, fit, zoomBy, revealRow };
}
