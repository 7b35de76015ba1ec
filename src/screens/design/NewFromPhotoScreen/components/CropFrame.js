// The frame over the picture. Its corners and edges resize it, and its middle moves it.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragCrop, gripAt } from '../../../../../core/picture/editCrop.js';
import { makeStyles, radius } from '../../../../theme/index.js';

/** Room around the picture, so that a handle on its edge can be taken from outside. */
export const FRAME_MARGIN = 28;

const HANDLE = 20;
const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

const percent = (fraction) => `${fraction * 100}%`;
const boxOf = ({ left, top, right, bottom }) => ({
  left: percent(left),
  top: percent(top),
  right: percent(1 - right),
  bottom: percent(1 - bottom),
});

function cropGesture({ crop, view, square, onDrag, onChange }) {
  const start = { x: 0, y: 0 };
  function cropAfter({ x, y }) {
    const grip = gripAt(crop, view, { x: start.x - FRAME_MARGIN, y: start.y - FRAME_MARGIN });
    return dragCrop(crop, view, { grip, dx: x - start.x, dy: y - start.y, square });
  }
  return Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(({ x, y }) => Object.assign(start, { x, y }))
    .onUpdate((touch) => onDrag(cropAfter(touch)))
    .onEnd((touch, isComplete) => isComplete && onChange(cropAfter(touch)))
    .onFinalize(() => onDrag(null));
}

export function CropFrame({ crop, view, square, onChange, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [dragged, setDragged] = useState(null);
  const shown = dragged ?? crop;

  const pan = useMemo(
    () => cropGesture({ crop, view, square, onDrag: setDragged, onChange }),
    [crop, onChange, square, view],
  );

  const shade = {
    borderLeftWidth: shown.left * view.width,
    borderTopWidth: shown.top * view.height,
    borderRightWidth: (1 - shown.right) * view.width,
    borderBottomWidth: (1 - shown.bottom) * view.height,
  };
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.margin}>
        <View style={[styles.picture, view]}>
          {children}
          <View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
          <View
            accessible
            role="img"
            aria-label={t('convert.cropFrame')}
            style={[styles.frame, boxOf(shown)]}
          >
            <View style={[styles.thirds, styles.columns]} />
            <View style={[styles.thirds, styles.rows]} />
            {CORNERS.map((corner) => (
              <View
                key={corner}
                style={[
                  styles.handle,
                  Object.fromEntries(corner.split(' ').map((edge) => [edge, -HANDLE / 2 - 1])),
                ]}
              />
            ))}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((theme) => ({
  margin: { padding: FRAME_MARGIN },
  picture: { backgroundColor: theme.board, pointerEvents: 'none' },
  shade: { borderColor: theme.scrim },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: theme.onOverlay,
    boxShadow: `0 0 0 1px ${theme.scrim}`,
  },
  thirds: { position: 'absolute', borderColor: theme.onOverlay, opacity: 0.5 },
  columns: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rows: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: theme.overlay,
    backgroundColor: theme.onOverlay,
  },
}));
