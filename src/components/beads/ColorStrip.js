// A pattern's colors side by side, each as wide as its share of the beads.
import { StyleSheet, View } from 'react-native';
import { colorAt, getPalette } from '../../../core/palettes/index.js';

export function ColorStrip({ paletteId, legend, height = 10, most = 16, style }) {
  const palette = getPalette(paletteId);
  return (
    <View aria-hidden style={[styles.strip, { height }, style]}>
      {legend.slice(0, most).map(({ index, count }) => (
        // The square root leaves small accents wide enough to see.
        <View
          key={index}
          style={{ flex: Math.sqrt(count), backgroundColor: colorAt(palette, index).hex }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });
