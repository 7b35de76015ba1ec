// A setting that is on or off. The whole row is the target.
import { StyleSheet, Switch, View } from 'react-native';
import { feelPick } from '../services/haptics.js';
import { useTheme } from '../theme/index.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ title, value, onChange, ...row }) {
  const theme = useTheme();
  const toggle = () => {
    feelPick();
    onChange(!value);
  };
  const indicator = (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        trackColor={{ false: theme.track, true: theme.switchedOn }}
        ios_backgroundColor={theme.track}
        thumbColor={theme.onOverlay}
        activeThumbColor={theme.onOverlay}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={title}
      title={title}
      onPress={toggle}
      right={indicator}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
