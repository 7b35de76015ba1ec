// The pattern as it is, beside the pattern as it would become.
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Row.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

const SIZE = 120;

export function BeforeAndAfter({ before, after }) {
  const styles = useStyles();
  return (
    <Row gap={space.md} style={styles.pair}>
      <PatternThumbnail pattern={before} size={SIZE} style={styles.picture} />
      <Icon name="arrow-forward" tone="muted" />
      <PatternThumbnail pattern={after} size={SIZE} style={styles.picture} />
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  pair: { justifyContent: 'center', paddingVertical: space.md },
  picture: { borderRadius: radius.field, borderWidth: 1, borderColor: theme.line },
}));
