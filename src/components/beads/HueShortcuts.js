// A rainbow of a palette's hues, to jump to one in a long list.
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, TOUCH_SIZE } from '../../theme/index.js';
import { Touchable } from '../Touchable.js';

// Light, middle and dark members of the hue.
const SHADES = [0.25, 0.55, 0.85];

export function HueShortcuts({ groups, onPick }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.hues}
    >
      {groups.map(({ family, colors }) => (
        <Touchable
          key={family}
          label={t(`editor.hues.${family}`)}
          onPress={() => onPick(family)}
          style={styles.target}
        >
          <View style={styles.swatch}>
            {SHADES.map((shade) => {
              const { hex } = colors[Math.floor(shade * colors.length)];
              return <View key={shade} style={[styles.shade, { backgroundColor: hex }]} />;
            })}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginVertical: -8 },
  hues: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE + 3,
    height: TOUCH_SIZE,
    paddingHorizontal: 2,
    justifyContent: 'center',
  },
  swatch: {
    height: 26,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: theme.rim,
  },
  shade: { flex: 1 },
}));
