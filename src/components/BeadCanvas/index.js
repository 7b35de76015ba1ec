// A pattern on its pegboard, drawn by Skia. docs/canvas.md lists the props and the ref's methods.
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { makeStyles } from '../../theme/index.js';
import { getEffect } from './shaders/index.js';
import { Stage } from './Stage.js';
import { marksTexture } from './textures.js';
import { useGrid } from './useGrid.js';

const copyRegion = ({ x, y, width, height }) => ({ x, y, width, height });

export function BeadCanvas({
  ref,
  style,
  pattern,
  strengths,
  view = 'beads',
  mode = 'still',
  bottomInset = 0,
  onStrokeStart,
  onStrokeMove,
  onStrokeEnd,
  onStrokeCancel,
  onLongPress,
  onTap,
  onTwoFingerTap,
  onThreeFingerTap,
  onUnderlayChange,
  ...options
}) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const { grid, redraw } = useGrid(pattern, strengths);
  const marks = useSharedValue(null);
  const selection = useSharedValue(null);
  const hint = useSharedValue(null);
  const viewer = useRef(null);
  const framed = mode !== 'still';

  useImperativeHandle(ref, () => ({
    redraw,
    fit: () => viewer.current?.fit(),
    revealRow: (row) => viewer.current?.revealRow(row),
    setHint: (text) => hint.set(text),
    // A copy, because a value that has crossed to the UI thread may not change again.
    setSelection: (region) => selection.set(region && copyRegion(region)),
    setMarks: (cellIndexes) =>
      marks.set(
        cellIndexes?.length
          ? { effect: getEffect('marks'), cells: marksTexture(cellIndexes, pattern) }
          : null,
      ),
  }));

  const closing = (handler) => () => {
    handler?.();
    hint.set(null);
  };
  const handlers = {
    onStrokeStart,
    onStrokeMove,
    onStrokeEnd: closing(onStrokeEnd),
    onStrokeCancel: closing(onStrokeCancel),
    onLongPress,
    onTap,
    onTwoFingerTap,
    onThreeFingerTap,
    onUnderlayChange,
  };

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A screen that another one covers may report no size, and should keep its view.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size?.height) setSize({ width, height });
  }

  return (
    <View style={[styles.canvas, framed && styles.framed, style]} onLayout={measure}>
      {size && (
        <Stage
          ref={viewer}
          layers={{ grid, marks, selection, hint }}
          {...{ ...options, size, pattern, view, mode, framed, bottomInset, handlers }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  canvas: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  framed: { backgroundColor: theme.stage },
}));
