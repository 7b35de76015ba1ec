// A work's picture on its own, to pinch, drag and double-tap.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '../../../core/clamp.js';
import { Screen } from '../../components/Screen.js';
import { WholePicture } from './components/WholePicture.js';

const WHOLE = { x: 0, y: 0, scale: 1 };
const TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** The view, moved so that no edge of the picture comes further in than it must. */
function held({ x, y, scale }, picture, room) {
  'worklet';
  const shown = scale * Math.min(room.width / picture.width, room.height / picture.height);
  const spareX = Math.max(0, picture.width * shown - room.width) / 2;
  const spareY = Math.max(0, picture.height * shown - room.height) / 2;
  return { x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY), scale };
}

export function CloseUpScreen({ route }) {
  const { title, picture } = route.params;
  const { t } = useTranslation();
  const [room, setRoom] = useState(picture);
  const view = useSharedValue(WHOLE);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { x, y, scale } = view.get();
    const by = clamp(scale * scaleChange, 1, MAX_SCALE) / scale;
    view.set(held({ x: x * by, y: y * by, scale: scale * by }, picture, room));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = view.get();
      view.set(held({ x: x + changeX, y: y + changeY, scale }, picture, room));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const closer = {
        x: (room.width / 2 - x) * (TAP_SCALE - 1),
        y: (room.height / 2 - y) * (TAP_SCALE - 1),
        scale: TAP_SCALE,
      };
      view.set(
        withTiming(view.get().scale > 1.01 ? WHOLE : held(closer, picture, room), {
          duration: 200,
        }),
      );
    });

  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Screen width="full" title={title} subtitle={t('community.work.zoomHint')}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag))}>
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.inert, placed]}>
            <WholePicture url={picture.url} label={title} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
