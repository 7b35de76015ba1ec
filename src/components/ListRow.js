// Rows of a settings-style list, and the titled card that groups them.
import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../theme/index.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Fill } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `left` and `right` take the places of the icon and the chevron. `flush` drops the side padding. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  left,
  right,
  flush,
  style,
  ...props
}) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} tone="muted" />;
  return (
    <Surface style={[styles.row, !flush && styles.inset, style]} {...props}>
      {left ?? (icon && <Icon name={icon} size={22} tone={tone} />)}
      <Fill>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="note" tone="muted">
            {subtitle}
          </Text>
        )}
      </Fill>
      {value !== undefined && (
        <Text variant="subtitle" tone="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {right === undefined ? chevron : right}
    </Surface>
  );
}

export function SectionTitle({ children, style }) {
  const styles = useStyles();
  return (
    <Text role="heading" variant="tag" tone="muted" style={[styles.sectionTitle, style]}>
      {children}
    </Text>
  );
}

export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      <Card flush>
        {Children.toArray(children).map((child, position) => (
          <View key={child.key} style={position > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: {
    minHeight: 52,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  inset: { paddingHorizontal: space.lg },
  value: { maxWidth: '45%' },
  sectionTitle: {
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
  divided: { borderTopWidth: 1, borderColor: theme.chip },
}));
