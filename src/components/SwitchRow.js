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
  const thumbColor = value ? theme.onPrimary : theme.onOverlay;
  const indicator = (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        trackColor={{ false: theme.track, true: theme.primary }}
        ios_backgroundColor={theme.track}
        thumbColor={thumbColor}
        activeThumbColor={thumbColor}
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
