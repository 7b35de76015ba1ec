// Chips: grey at rest (white with `onPage`), ink when selected.
import { ScrollView, View } from 'react-native';
import { feelPick } from '../services/haptics.js';
import { makeStyles, radius, space, TOUCH_SIZE } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon, selected, onPage, onPress, style, ...props }) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  const press = () => {
    feelPick();
    onPress();
  };
  return (
    <Touchable
      label={label}
      aria-selected={selected}
      onPress={press}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, onPage && styles.onPage, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice among `options` (`{ value, label, icon }`). The chips wrap, or `scroll` in one line. */
export function ChipGroup({ options, value, onChange, label, scroll, onPage, style }) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !scroll && styles.wrap, style]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPage={onPage}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: theme.chip,
  },
  onPage: { backgroundColor: theme.card },
  selected: { backgroundColor: theme.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
