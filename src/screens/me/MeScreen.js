import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';

export function MeScreen() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.me')} />;
}
