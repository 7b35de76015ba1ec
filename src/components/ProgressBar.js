// How far long work has come, from 0 to 1.
import { View } from 'react-native';
import { makeStyles, radius } from '../theme/index.js';

export function ProgressBar({ label, progress, style }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: theme.line, overflow: 'hidden' },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: theme.primary },
}));
