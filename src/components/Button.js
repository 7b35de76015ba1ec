// A round button with an icon and a label: filled (one a screen), outlined, soft, plain or danger.
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, space, TOUCH_SIZE, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const TONES = { filled: 'onPrimary', danger: 'danger' };

export function Button({
  label,
  icon,
  variant = 'outlined',
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const tone = TONES[variant] ?? 'text';
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy && <ActivityIndicator size="small" color={theme[tone]} />}
      {icon && !busy && <Icon name={icon} size={compact ? 17 : 20} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md + 2, gap: 6 },
  filled: { backgroundColor: theme.primary },
  outlined: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.line },
  soft: { backgroundColor: theme.chip },
  danger: { backgroundColor: theme.dangerSoft },
  label: { flexShrink: 1 },
}));
