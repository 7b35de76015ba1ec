// The row of Settings that says how sync stands.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow.js';
import { useSyncStatus } from '../../useSyncStatus.js';

export function SyncRow() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { icon, title } = useSyncStatus();
  return (
    <ListRow
      icon={icon}
      title={t('sync.title')}
      value={title}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
