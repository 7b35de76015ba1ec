// A round button that shows only an icon: plain, soft, or ink when selected. `count` adds a dot with a number.
import { View } from 'react-native';
import { makeStyles, radius, TOUCH_SIZE } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function IconButton({
  icon,
  size = 22,
  variant,
  tone,
  selected,
  count = 0,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={selected}
      style={[styles.button, variant === 'soft' && styles.soft, selected && styles.selected, style]}
      {...props}
    >
      <Icon name={icon} size={size} tone={selected ? 'onPrimary' : tone} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tag" tone="onPrimary" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  soft: { backgroundColor: theme.chip },
  selected: { backgroundColor: theme.primary },
  count: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: theme.accent,
  },
}));
