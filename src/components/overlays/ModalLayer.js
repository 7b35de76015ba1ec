// The dimmed, animated layer under every sheet and dialog. Android's back button closes the top one.
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
} from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dropLayer, raiseLayer, ROOT_LAYER, useLayers } from '../../stores/layerStore.js';
import { useTheme } from '../../theme/index.js';

const DURATION_MS = 180;

export const LayerContext = createContext({ id: ROOT_LAYER, isOpen: true });

function PresentedLayer({ visible, onClose, onGone, rise, clear, style, panelStyle, children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const id = useId();
  const parent = useContext(LayerContext).id;
  const isRaised = useLayers(({ stack }) => stack.includes(id));
  const parentIsOnTop = useLayers(({ stack }) => stack.at(-1) === parent);
  const [hasFaded, setHasFaded] = useState(false);
  const shown = useSharedValue(0);

  useEffect(() => {
    if (visible && parentIsOnTop) raiseLayer(id, parent);
  }, [id, parent, parentIsOnTop, visible]);
  useEffect(() => () => dropLayer(id), [id]);

  // Only iOS needs its modal dismissed, and says when it is, before the next can be shown.
  const finishClosing = useEffectEvent(() =>
    Platform.OS === 'ios' && isRaised ? setHasFaded(true) : onGone(),
  );
  useEffect(() => {
    shown.set(withTiming(visible && isRaised ? 1 : 0, { duration: DURATION_MS }));
    if (visible) return undefined;
    const timer = setTimeout(() => finishClosing(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRaised, shown, visible]);

  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const slide = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  const layer = useMemo(() => ({ id, isOpen: visible }), [id, visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={isRaised && !hasFaded}
      onRequestClose={onClose}
      onDismiss={hasFaded ? onGone : undefined}
    >
      <GestureHandlerRootView style={[styles.fill, !visible && styles.inert]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, !clear && { backgroundColor: theme.scrim }, fade]}
        >
          <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={onClose} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.fill, styles.passThrough, style]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.passThrough, panelStyle, slide]}
          >
            <LayerContext value={layer}>{children}</LayerContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Mounts nothing until first shown. `onHidden` runs once the layer has left the screen. */
export function ModalLayer({ visible, onHidden, ...layer }) {
  const [showing, setShowing] = useState({ isMounted: false, turn: 0 });
  if (visible && !showing.isMounted) setShowing({ isMounted: true, turn: showing.turn + 1 });
  if (!showing.isMounted) return null;
  const onGone = () => {
    setShowing({ ...showing, isMounted: false });
    onHidden?.();
  };
  return <PresentedLayer key={showing.turn} visible={visible} onGone={onGone} {...layer} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
