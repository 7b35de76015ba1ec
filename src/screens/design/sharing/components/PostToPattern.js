// A small drawing of a post that turns into a bead pattern.
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { Logo } from '../../../../components/Logo.js';
import { Row } from '../../../../components/Row.js';
import { BRAND, makeStyles, radius, space } from '../../../../theme/index.js';

export function PostToPattern() {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={space.lg} style={styles.drawing}>
      <View style={styles.post}>
        <LinearGradient colors={BRAND.gradient} style={styles.picture}>
          <Icon name="mci:bird" size={40} color={BRAND.onGradient} />
        </LinearGradient>
        <Row gap={space.xs} style={styles.caption}>
          <View style={styles.words} />
          <Icon name="heart" size={12} tone="accent" />
        </Row>
      </View>
      <Icon name="arrow-forward" tone="muted" />
      <Logo size={88} />
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  drawing: { justifyContent: 'center', paddingVertical: space.sm },
  post: {
    width: 80,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: theme.chip,
    transform: [{ rotate: '-5deg' }],
  },
  picture: { height: 68, alignItems: 'center', justifyContent: 'center' },
  caption: { height: 24, paddingHorizontal: space.sm },
  words: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: theme.track },
}));
