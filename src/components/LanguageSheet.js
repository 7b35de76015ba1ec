// Chooses the app's language.
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../core/text/languages.js';
import { useSettings } from '../stores/settingsStore.js';
import { ChoiceSheet } from './overlays/ChoiceSheet.js';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageSheet(sheet) {
  const { t, i18n } = useTranslation();
  return (
    <ChoiceSheet
      title={t('settings.language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={(language) => useSettings.setState({ language })}
      {...sheet}
    />
  );
}
