// A grid of actions (`{ label, icon, disabled, onPress }`).
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

export function Tiles({ actions, columns = 3, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.grid, style]}>
      {actions.map(({ label, icon, disabled, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.tile, { flexBasis: `${85 / columns}%` }]}
        >
          <Icon name={icon} size={22} />
          <Text variant="tag" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    gap: 6,
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: theme.chip,
  },
}));
