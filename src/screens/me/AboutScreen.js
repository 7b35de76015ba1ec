// The app's version, and credit for the palettes.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CONTRIBUTORS,
  KIT_SOURCE,
  LICENCES,
  PALETTE_SOURCES,
} from '../../../core/palettes/credits.js';
import { ListRow, Section } from '../../components/ListRow.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { device } from '../../services/device.js';
import { space } from '../../theme/index.js';

export function AboutScreen() {
  const { t } = useTranslation();
  const sources = [...PALETTE_SOURCES, { ...KIT_SOURCE, covers: t('settings.kits') }];
  return (
    <Screen scroll width="form" title={t('settings.about')}>
      <View style={styles.hero}>
        <Logo size={96} />
        <Text variant="title">{t('system.name')}</Text>
        <Text variant="subtitle" tone="muted">
          {t('settings.version', { version: device.appVersion })}
        </Text>
      </View>
      <Section title={t('settings.credits')}>
        <Text variant="subtitle" style={styles.paragraph}>
          {t('settings.creditsNote')}
        </Text>
        {sources.map(({ covers, source, notice }) => (
          <ListRow
            key={source}
            title={covers}
            subtitle={notice ? `${source}\n${notice}` : source}
          />
        ))}
        <ListRow title={t('settings.contributors')} subtitle={CONTRIBUTORS} />
      </Section>
      <Section title={t('settings.mitLicence')}>
        {LICENCES.map((licence) => (
          <Text key={licence} variant="note" tone="muted" style={styles.paragraph}>
            {licence}
          </Text>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
  paragraph: { padding: space.lg },
});
