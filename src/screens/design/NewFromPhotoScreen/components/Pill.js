// A small button that floats on the preview.
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { makeStyles, radius, space, TOUCH_SIZE } from '../../../../theme/index.js';

export function Pill({ icon, label, style, ...press }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.target, style]} {...press}>
      <Row gap={6} style={styles.pill}>
        <Icon name={icon} size={16} tone="onOverlay" />
        <Text variant="tag" tone="onOverlay" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  target: { position: 'absolute', minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: theme.overlay,
  },
  label: { userSelect: 'none' },
}));
