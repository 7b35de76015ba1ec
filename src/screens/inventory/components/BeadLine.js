// As many beads as fit on one line, to show a set of colors at a glance.
import { StyleSheet } from 'react-native';
import { Bead } from '../../../components/beads/Bead.js';
import { Row } from '../../../components/Row.js';
import { space } from '../../../theme/index.js';

const SIZE = 26;
const MOST_SHOWN = 24;

export function BeadLine({ colors }) {
  // A palette lists like colors together, so a golden-ratio stride shows its whole range.
  const count = Math.min(colors.length, MOST_SHOWN);
  const strides = Array.from({ length: count }, (_, step) => (step * 0.618034) % 1);
  const spread = strides.map((share) => colors[Math.floor(share * colors.length)]);
  const shown = [...new Set([...spread, ...colors.slice(0, count)])].slice(0, count);
  return (
    <Row wrap aria-hidden gap={space.xs} style={styles.line}>
      {shown.map((color, place) => (
        <Bead key={place} hex={color.hex} size={SIZE} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { height: SIZE, overflow: 'hidden' } });
