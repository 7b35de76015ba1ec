// The canvas once its size is known: joins the camera, the touches and the painting.
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { BAR_BOTTOM } from './CanvasBar.js';
import { paintScene } from './paint/index.js';
import { useCamera } from './useCamera.js';
import { useScenery } from './useScenery.js';
import { useTouches } from './useTouches.js';
import { ZoomButtons } from './ZoomButtons.js';

// Bead colors are sRGB values, and the shaders mix them as such.
const Surface = memo(function Surface({ frame }) {
  return (
    <Canvas colorSpace="srgb" style={styles.surface}>
      <Picture picture={frame} />
    </Canvas>
  );
});

export function Stage({ ref, layers, handlers, accessibilityLabel, zoomBesideBar, ...options }) {
  const { t } = useTranslation();
  const { pattern, mode, size, bottomInset, underlayPicture, underlayDraft: draft } = options;
  const { underlay, width, height } = pattern;
  const { grid, marks, selection, hint } = layers;
  const viewer = useCamera(options);
  const { camera, stage } = viewer;
  useImperativeHandle(ref, () => viewer);
  const scenery = useScenery(options);
  const aim = useSharedValue(null);
  const gesture = useTouches({ mode, camera, stage, size, aim, underlay, draft, handlers });

  const frame = useDerivedValue(() => {
    const scene = {
      ...scenery,
      camera: camera.get(),
      grid: grid.get(),
      marks: marks.get(),
      selection: selection.get(),
      hint: hint.get(),
      aim: aim.get(),
      picture: underlayPicture?.get(),
      underlay: draft?.get() ?? underlay,
    };
    return createPicture((canvas) => paintScene(canvas, scene));
  });

  const surface = (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel ?? t('canvas.label', { width, height })}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <Surface frame={frame} />
    </View>
  );
  if (mode === 'still') return surface;
  return (
    <>
      <GestureDetector gesture={gesture}>{surface}</GestureDetector>
      <ZoomButtons
        {...viewer}
        withSteps={mode === 'hand'}
        bottom={zoomBesideBar ? BAR_BOTTOM : Math.max(BAR_BOTTOM, bottomInset)}
      />
    </>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, pointerEvents: 'none' } });
