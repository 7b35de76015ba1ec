import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';

export function FeedScreen() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.community')} />;
}
