// A pattern's colors side by side, each as wide as its share of the beads.
import { View } from 'react-native';
import { colorAt, getPalette } from '../../../core/palettes/index.js';
import { makeStyles } from '../../theme/index.js';

export function ColorStrip({ paletteId, legend, height = 12, most = 16, style }) {
  const styles = useStyles();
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

// The hairlines keep a white or black bead's part from melting into the card.
const useStyles = makeStyles((theme) => ({
  strip: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.line },
}));
