// A white rounded surface. `form` is the larger kind that holds a form; `flush` has no padding.
import { View } from 'react-native';
import { makeStyles, radius, space } from '../theme/index.js';
import { Touchable } from './Touchable.js';

export function Card({ form, flush, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, !flush && styles.padded, form && styles.form, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  card: { backgroundColor: theme.card, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  form: { borderRadius: radius.form, gap: space.lg },
}));
