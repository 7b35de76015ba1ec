// One bead seen from above. Its rim keeps white and black beads visible on any theme.
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme/index.js';

export function Bead({ hex, size = 36, style }) {
  const styles = useStyles();
  const hole = Math.round(size * 0.17) * 2 + (size % 2);
  return (
    <View style={[styles.ring, { width: size, height: size, backgroundColor: hex }, style]}>
      <View style={[styles.ring, styles.hole, { width: hole, height: hole }]} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  ring: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: theme.rim,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hole: { backgroundColor: theme.card },
}));
