// A bottom sheet with a handle. A sheet that opens over another must be rendered inside it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsScreenInFront } from '../../hooks/useIsScreenInFront.js';
import { makeStyles, radius, space } from '../../theme/index.js';
import { FormScroll } from '../FormScroll.js';
import { IconButton } from '../IconButton.js';
import { Fill, Row } from '../Row.js';
import { Text } from '../Text.js';
import { DialogHost } from './DialogHost.js';
import { ModalLayer } from './ModalLayer.js';
import { ToastHost } from './ToastHost.js';

const DRAG_TO_CLOSE = 80;

function SheetPanel({ title, subtitle, onClose, scroll = true, tall, flush, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const dragged = useSharedValue(0);
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0));
      if (translationY > DRAG_TO_CLOSE) scheduleOnRN(onClose);
    });
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const padding = !flush && styles.padded;

  return (
    <Animated.View
      style={[
        styles.sheet,
        tall && styles.grown,
        { paddingBottom: insets.bottom + space.md },
        follow,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Fill>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="note" tone="muted">
                  {subtitle}
                </Text>
              )}
            </Fill>
            <IconButton
              icon="close"
              tone="muted"
              label={t('common.close')}
              onPress={() => onClose()}
            />
          </Row>
        </View>
      </GestureDetector>
      {scroll ? (
        <FormScroll contentContainerStyle={padding}>{children}</FormScroll>
      ) : (
        <View style={[styles.grown, padding]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/**
 * The body scrolls and is padded unless `scroll={false}` or `flush`. `tall` fixes the height, for
 * a list; `low` leaves the upper half of the screen in plain view.
 */
export function Sheet({ visible, onHidden, low, ...panel }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A sheet would cover a screen that opens over its own, such as sign-in, so it steps aside.
  const isInFront = useIsScreenInFront();
  return (
    <ModalLayer
      visible={Boolean(visible) && isInFront}
      onClose={() => panel.onClose()}
      onHidden={onHidden}
      rise={120}
      clear={low}
      style={[styles.layer, { paddingTop: insets.top + space.xl }]}
      panelStyle={[styles.place, panel.tall && styles.tall, low && styles.low]}
    >
      <SheetPanel {...panel} />
      <ToastHost />
      <DialogHost />
    </ModalLayer>
  );
}

const useStyles = makeStyles((theme) => ({
  layer: { justifyContent: 'flex-end', alignItems: 'center' },
  place: { width: '100%', maxWidth: 560, flexShrink: 1 },
  tall: { height: 720 },
  low: { maxHeight: '52%' },
  sheet: {
    flexShrink: 1,
    backgroundColor: theme.card,
    borderTopLeftRadius: radius.form,
    borderTopRightRadius: radius.form,
    boxShadow: `0 -4px 24px ${theme.shadow}`,
  },
  grown: { flexGrow: 1, flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: theme.track,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
}));
