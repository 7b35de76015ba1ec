// A bead to tap, over its code and a note such as its count.
import { View } from 'react-native';
import { cellCode } from '../../../core/palettes/cellCode.js';
import { colorLabel } from '../../../core/palettes/index.js';
import { feelPick } from '../../services/haptics.js';
import { makeStyles, radius, space } from '../../theme/index.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Bead } from './Bead.js';

/** `mark` is a small icon on the bead; special finishes get a sparkle. */
export function BeadButton({
  color,
  note,
  selected,
  mark = color.finish === 'solid' ? null : 'sparkles',
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const press = () => {
    feelPick();
    onPress();
  };
  return (
    <Touchable
      label={colorLabel(color)}
      aria-selected={selected}
      onPress={press}
      style={[styles.button, style]}
      {...props}
    >
      <View style={[styles.halo, selected && styles.selected]}>
        <Bead hex={color.hex} size={40} />
        {mark && (
          <View style={styles.mark}>
            <Icon name={mark} size={10} tone="onPrimary" />
          </View>
        )}
      </View>
      <Text variant="tag" numberOfLines={1}>
        {cellCode(color)}
      </Text>
      {Boolean(note) && (
        <Text variant="note" tone="muted" numberOfLines={1}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: { minWidth: 54, alignItems: 'center', paddingHorizontal: 2, paddingVertical: space.xs },
  halo: { padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: theme.primary },
  mark: {
    position: 'absolute',
    top: -2,
    right: -4,
    width: 18,
    height: 18,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.primary,
  },
}));
