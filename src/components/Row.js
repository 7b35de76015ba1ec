// Children side by side. `spread` pushes them to the two ends.
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';

export function Row({ gap = space.sm, spread, wrap, style, ...props }) {
  return (
    <View
      style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
