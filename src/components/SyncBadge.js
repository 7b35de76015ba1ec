// A pattern's place in sync: only on this device, syncing, synced, or in conflict.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { syncStateOf } from '../../core/sync/localChanges.js';
import { usePatterns } from '../stores/patternStore.js';
import { useSync } from '../stores/syncStore.js';
import { Icon } from './Icon.js';

const LOOKS = {
  local: { name: 'phone-portrait-outline', tone: 'muted', label: 'sync.states.local' },
  syncing: { name: 'sync-outline', tone: 'info', label: 'sync.states.syncing' },
  synced: { name: 'cloud-done-outline', tone: 'muted', label: 'sync.states.synced' },
  conflict: { name: 'alert-circle', tone: 'danger', label: 'sync.states.conflict' },
};

export function SyncBadge({ patternId }) {
  const { t } = useTranslation();
  const state = usePatterns(({ records }) => syncStateOf(records[patternId] ?? {}));
  const isSyncing = useSync((sync) => sync.isSyncing && state === 'local');
  const { label, ...icon } = LOOKS[isSyncing ? 'syncing' : state];
  return (
    <View role="img" aria-label={t(label)}>
      <Icon size={16} {...icon} />
    </View>
  );
}
