// Shows the message from toastStore over whichever layer is on top.
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayers } from '../../stores/layerStore.js';
import { hideToast, useToast } from '../../stores/toastStore.js';
import { FORM_WIDTH, makeStyles, radius, space, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from '../Icon.js';
import { Fill, Row } from '../Row.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { LayerContext } from './ModalLayer.js';

// Clear of the tab bar and of a screen's main button.
const LIFT = 76;

function Toast({ toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action, isError } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.isError ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    hideToast();
    action.onPress();
  };
  return (
    <View style={[styles.place, { bottom: insets.bottom + LIFT }]}>
      <Row role="status" style={[styles.toast, !action && styles.inert]}>
        {isError && <Icon name="alert-circle" tone="page" />}
        <Text variant="subtitle" tone="page" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={act} style={styles.action}>
            <Text variant="label" tone="page" align="center" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

export function ToastHost() {
  const layer = useContext(LayerContext);
  const toast = useToast((state) => state.toast);
  const isOnTop = useLayers(({ stack }) => stack.at(-1) === layer.id);
  return toast && isOnTop ? <Toast toast={toast} /> : null;
}

/** The host over the whole window, which unlike a sheet does not rise with the keyboard by itself. */
export function RootToastHost() {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <Fill style={styles.passThrough}>
        <ToastHost />
      </Fill>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((theme) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: FORM_WIDTH,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: theme.text,
    boxShadow: `0 6px 20px ${theme.shadow}`,
  },
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    marginLeft: space.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
