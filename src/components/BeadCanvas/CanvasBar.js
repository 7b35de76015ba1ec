// A pill of controls that floats at the foot of a canvas. Give the canvas BAR_ROOM as `bottomInset`.
import { StyleSheet, View } from 'react-native';
import { FORM_WIDTH, GUTTER, makeStyles, radius, space, TOUCH_SIZE } from '../../theme/index.js';

export const BAR_BOTTOM = space.sm;
export const BAR_ROOM = BAR_BOTTOM + TOUCH_SIZE + space.xs + GUTTER;

export function Pill({ style, ...props }) {
  return <View style={[useStyles().pill, style]} {...props} />;
}

/** It spans the canvas, or with `compact` only its children. */
export function CanvasBar({ compact, style, children }) {
  return (
    <View style={styles.foot}>
      <Pill style={[!compact && styles.wide, style]}>{children}</Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: BAR_BOTTOM,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  wide: { width: '100%', maxWidth: FORM_WIDTH, padding: space.xs / 2 },
});

const useStyles = makeStyles((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: theme.card,
    boxShadow: `0 2px 10px ${theme.shadow}`,
  },
}));
