// The five themes as swatches; a tap applies one at once.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { feelPick } from '../services/haptics.js';
import { useSettings } from '../stores/settingsStore.js';
import { radius, space, THEMES, useTheme } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function pick(themeId) {
  feelPick();
  useSettings.setState({ themeId });
}

export function ThemePicker({ tone = 'text', style }) {
  const current = useTheme();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={[styles.row, style]}>
      {Object.values(THEMES).map(({ id, swatch }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === current.id}
          label={t(`settings.themes.${id}`)}
          onPress={() => pick(id)}
          style={styles.option}
        >
          <View style={[styles.halo, id === current.id && { borderColor: current[tone] }]}>
            <View style={[styles.swatch, { backgroundColor: swatch, borderColor: current.rim }]} />
          </View>
          <Text variant="tag" tone={tone} numberOfLines={1}>
            {t(`settings.themes.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  option: { flexGrow: 1, maxWidth: 84, alignItems: 'center', gap: space.xs },
  halo: { padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: 40, height: 40, borderRadius: radius.round, borderWidth: 1 },
});
