// Settings: theme, language, units, sync, feedback and the account.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES } from '../../../../core/text/languages.js';
import { LanguageSheet } from '../../../components/LanguageSheet.js';
import { ListRow, Section } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { ThemePicker } from '../../../components/ThemePicker.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { space } from '../../../theme/index.js';
import { AccountSection } from './components/AccountSection.js';
import { SyncRow } from './components/SyncRow.js';
import { UnitsRow } from './components/UnitsRow.js';

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const languages = useSheet();
  return (
    <Screen scroll width="form" title={t('settings.title')}>
      <Section title={t('settings.theme')}>
        <ThemePicker style={styles.themes} />
      </Section>
      <Section title={t('settings.general')}>
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[i18n.language]}
          onPress={languages.open}
        />
        <UnitsRow />
        <SyncRow />
      </Section>
      <Section title={t('settings.help')}>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('settings.feedback')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <AccountSection />
      <LanguageSheet {...languages.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  themes: { paddingVertical: space.lg, paddingHorizontal: space.xs },
});
