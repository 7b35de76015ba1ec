// A product's cover as a square: `size` wide and rounded, or else as wide as its card.
import { RemoteImage } from '../../../components/RemoteImage.js';
import { makeStyles, radius } from '../../../theme/index.js';

export function ProductPicture({ size, faded, ...image }) {
  const styles = useStyles();
  const shape = size && { width: size, borderRadius: radius.field };
  return <RemoteImage small style={[styles.picture, shape, faded && styles.faded]} {...image} />;
}

const useStyles = makeStyles((theme) => ({
  picture: { width: '100%', aspectRatio: 1, backgroundColor: theme.chip },
  faded: { opacity: 0.45 },
}));
